import { AccentProvider } from '@/components/AccentProvider';
import { Calculator } from '@/components/calculator/Calculator';
import { CalculatorHeaderControls } from '@/components/calculator/CalculatorHeaderControls';
import { ScreenLayout } from '@/components/ScreenLayout';
import { CALCULATOR_ACCENT } from '@/constants/theme';

export default function CalculatorRoute() {
  return (
    <AccentProvider accent={CALCULATOR_ACCENT}>
      <ScreenLayout title="Calculator" headerRight={<CalculatorHeaderControls />}>
        <Calculator />
      </ScreenLayout>
    </AccentProvider>
  );
}
