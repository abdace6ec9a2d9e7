import { AccentProvider } from '@/components/AccentProvider';
import { Calculator } from '@/components/calculator/Calculator';
import { CalculatorHeaderControls } from '@/components/calculator/CalculatorHeaderControls';
import { ScreenLayout } from '@/components/ScreenLayout';

export default function CalculatorScreen() {
  return (
    <AccentProvider accent="blue">
      <ScreenLayout title="Calculator" headerRight={<CalculatorHeaderControls />}>
        <Calculator />
      </ScreenLayout>
    </AccentProvider>
  );
}
