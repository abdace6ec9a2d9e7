import { IconTile } from '@/components/IconTile';
import type { Option } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import type { AngleUnit } from '@/lib/expression/angleUnit';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { useSetting } from './useSetting';

const ANGLE_UNIT_OPTIONS: Option<AngleUnit>[] = [
  { value: 'deg', label: 'Degrees' },
  { value: 'rad', label: 'Radians' },
];

export function CalculatorSettings() {
  const defaultAngle = useSetting('defaultAngle');
  const haptics = useSetting('haptics');

  return (
    <SettingsGroup title="Calculator">
      <SettingsRow
        icon="compass-outline"
        accent="teal"
        title="Default angle unit"
        description="For sin, cos, tan and their inverses"
        control={
          <SegmentedControl
            label="Default angle unit"
            options={ANGLE_UNIT_OPTIONS}
            {...defaultAngle}
          />
        }
      />
      <SwitchRow
        leading={<IconTile icon="pulse-outline" accent="orange" />}
        label="Haptics"
        description="Vibrate on key presses"
        {...haptics}
      />
    </SettingsGroup>
  );
}
