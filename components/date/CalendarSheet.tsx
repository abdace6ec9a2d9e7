import { getCalendars } from 'expo-localization';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { AppButton } from '@/components/AppButton';
import { BottomSheet } from '@/components/BottomSheet';
import type { AppTheme } from '@/constants/appTheme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getLocalCalendarDate, type CalendarDate } from '@/lib/datetime/calendarDate';

registerTranslation('en', en);

const SUNDAY = 1;
const FIRST_LISTED_YEAR = 1900;
const LAST_LISTED_YEAR = 2200;
/** Midnight does not exist on some days on which daylight saving starts. */
const NOON = 12;
/** Fits a month that spans six weeks. */
const CALENDAR_HEIGHT = 440;

/** Calendar fills its header with elevation level 3, and draws the month name at 70% opacity. */
function createCalendarTheme(theme: AppTheme): AppTheme {
  const { colors } = theme;
  const elevation = { ...colors.elevation, level3: colors.surface };
  return { ...theme, colors: { ...colors, elevation, onSurfaceVariant: colors.text } };
}

type CalendarSheetProps = {
  title: string;
  date: CalendarDate | undefined;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
};

export function CalendarSheet({ title, date, onChange, onClose }: CalendarSheetProps) {
  const theme = useAppTheme();
  const { isShort } = useWindowLayout();
  const isListed =
    date && date.getFullYear() >= FIRST_LISTED_YEAR && date.getFullYear() <= LAST_LISTED_YEAR;
  const selectedDate = isListed
    ? new Date(date.getFullYear(), date.getMonth(), date.getDate(), NOON)
    : undefined;

  function selectDate(localDate: Date | undefined) {
    onClose();
    onChange(getLocalCalendarDate(localDate));
  }

  // A short window cuts off a month's last weeks, and the single mode cannot scroll vertically.
  const modeProps: ComponentProps<typeof Calendar> = isShort
    ? {
        locale: 'en',
        mode: 'multiple',
        dates: selectedDate ? [selectedDate] : [],
        onChange: ({ datePressed }) => selectDate(datePressed),
      }
    : {
        locale: 'en',
        mode: 'single',
        date: selectedDate,
        onChange: (selection) => selectDate(selection.date),
      };

  return (
    <BottomSheet
      title={title}
      actionButton={
        <AppButton mode="contained-tonal" label="Today" onPress={() => selectDate(new Date())} />
      }
      onClose={onClose}
    >
      <View testID="calendar" style={styles.calendar}>
        <ThemeProvider theme={createCalendarTheme(theme)}>
          <Calendar
            key={modeProps.mode}
            {...modeProps}
            startYear={FIRST_LISTED_YEAR}
            endYear={LAST_LISTED_YEAR}
            startWeekOnMonday={getCalendars()[0].firstWeekday !== SUNDAY}
          />
        </ThemeProvider>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, flexShrink: 1 },
});
