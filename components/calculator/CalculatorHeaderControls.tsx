import { router } from 'expo-router';

import { HeaderButton } from '@/components/HeaderButton';
import type { Option } from '@/components/option';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { CalculatorMode } from '@/lib/expression/editor/calculatorMode';
import { selectCalculatorMode, setCalculatorMode } from '@/store/calculatorSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { CompactToggle } from './CompactToggle';

const MODE_OPTIONS: Option<CalculatorMode>[] = [
  { value: 'basic', label: 'Basic' },
  { value: 'scientific', label: 'Scientific' },
];

export function CalculatorHeaderControls() {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectCalculatorMode);
  const { colors } = useAppTheme();

  return (
    <>
      <CompactToggle
        label="Keypad"
        options={MODE_OPTIONS}
        value={mode}
        colors={{
          track: colors.primaryContainer,
          accent: colors.primary,
          onAccent: colors.onPrimary,
        }}
        onChange={(selectedMode) => dispatch(setCalculatorMode(selectedMode))}
      />
      <HeaderButton
        icon="time-outline"
        label="Open history"
        onPress={() => router.navigate('/history')}
      />
    </>
  );
}
