import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { AppButton } from '@/components/AppButton';
import { BottomSheet } from '@/components/BottomSheet';
import { SPACING } from '@/constants/theme';
import type { ClockTime } from '@/lib/datetime/time/clockTime';
import { countSeconds, SECONDS_PER_DAY, splitSeconds } from '@/lib/datetime/time/duration';

import { getDeviceHourCycle } from './deviceTimeFormat';

type ClockSheetProps = {
  title: string;
  initialTime: ClockTime;
  onChange: (time: ClockTime) => void;
  onClose: () => void;
};

export function ClockSheet({ title, initialTime, onChange, onClose }: ClockSheetProps) {
  const [selectedTime, setSelectedTime] = useState(initialTime);
  const [focusedPart, setFocusedPart] = useState<'hours' | 'minutes'>('hours');
  // The dial has one midnight, which TimePicker may report as hour 24.
  const time = selectedTime % SECONDS_PER_DAY;
  const { hours, minutes } = splitSeconds(time);

  function confirmTime() {
    onClose();
    onChange(time);
  }

  return (
    <BottomSheet
      title={title}
      actionButton={<AppButton label="Set time" onPress={confirmTime} />}
      onClose={onClose}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.clock}>
        <TimePicker
          locale="en"
          inputType="picker"
          use24HourClock={getDeviceHourCycle() === 24}
          hours={hours}
          minutes={minutes}
          focused={focusedPart}
          onFocusInput={setFocusedPart}
          onChange={(selection) => {
            setSelectedTime(countSeconds(selection.hours, selection.minutes));
            if (selection.focused) setFocusedPart(selection.focused);
          }}
        />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', paddingBottom: SPACING.lg },
});
