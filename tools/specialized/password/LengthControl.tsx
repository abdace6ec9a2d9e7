import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ControlProps } from '@/components/form/field';
import { NumberControl } from '@/components/form/NumberControl';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { clampNumber } from '@/lib/number/clampNumber';
import { parseDecimal } from '@/lib/number/parseDecimal';

type LengthControlProps = ControlProps<string> & { min: number; max: number };

/**
 * A number box with a slider. A drag is saved only when it ends: a longer password makes the
 * result panel taller, which would move the slider during the gesture.
 */
export function LengthControl({ label, input, error, onChange, min, max }: LengthControlProps) {
  const { colors } = useAppTheme();
  const isDraggingRef = useRef(false);
  const [draftInput, setDraftInput] = useState<string | null>(null);
  const sliderValue = clampNumber(parseDecimal(input, 'dot')?.round().toNumber() ?? min, min, max);

  function startDrag() {
    isDraggingRef.current = true;
  }

  /** A screen reader changes the value without a drag. An echo of `sliderValue` is ignored. */
  function changeValue(value: number) {
    if (isDraggingRef.current) setDraftInput(String(value));
    else if (value !== sliderValue) onChange(String(value));
  }

  function endDrag(value: number) {
    isDraggingRef.current = false;
    setDraftInput(null);
    onChange(String(value));
  }

  return (
    <>
      <NumberControl
        label={label}
        input={draftInput ?? input}
        error={error}
        onChange={onChange}
        kind="integer"
        isSigned={false}
        suffix="characters"
      />
      <Slider
        accessibilityLabel={`${label} slider`}
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        value={sliderValue}
        onSlidingStart={startDrag}
        onValueChange={changeValue}
        onSlidingComplete={endDrag}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.secondaryText}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
});
