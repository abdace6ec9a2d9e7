import type { Option } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ThemeSetting } from '@/lib/settings/settings';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { useSetting } from './useSetting';

const THEME_OPTIONS: Option<ThemeSetting>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSettings() {
  const theme = useSetting('theme');

  return (
    <SettingsGroup title="Appearance">
      <SettingsRow
        icon="color-palette-outline"
        accent="violet"
        title="Theme"
        description="System follows your device"
        control={<SegmentedControl label="Theme" options={THEME_OPTIONS} {...theme} />}
      />
    </SettingsGroup>
  );
}
