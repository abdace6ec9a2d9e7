import { ScreenLayout } from '@/components/ScreenLayout';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { CalculatorSettings } from '@/components/settings/CalculatorSettings';
import { NumberSettings } from '@/components/settings/NumberSettings';

export default function SettingsRoute() {
  return (
    <ScreenLayout title="Settings">
      <ScreenScrollView>
        <AppearanceSettings />
        <NumberSettings />
        <CalculatorSettings />
        <AboutSettings />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
