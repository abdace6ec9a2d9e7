import type { Option } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PI } from '@/lib/number/decimal';
import { formatDecimal } from '@/lib/number/formatDecimal';
import type { NumberFormat } from '@/lib/number/numberFormat';
import { useAppSelector } from '@/store/hooks';
import { selectDisplayOptions } from '@/store/settingsSlice';

import { DecimalsStepper } from './DecimalsStepper';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { useSetting } from './useSetting';

const NUMBER_FORMAT_OPTIONS: Option<NumberFormat>[] = [
  { value: 'dot', label: '1,234.56' },
  { value: 'comma', label: '1.234,56' },
];

export function NumberSettings() {
  const numberFormat = useSetting('numberFormat');
  const displayOptions = useAppSelector(selectDisplayOptions);

  return (
    <SettingsGroup title="Numbers">
      <SettingsRow
        icon="options-outline"
        accent="blue"
        title="Decimal places"
        description={`π is shown as ${formatDecimal(PI, displayOptions)}`}
        control={<DecimalsStepper />}
      />
      <SettingsRow
        icon="globe-outline"
        accent="cyan"
        title="Number format"
        description={`Decimals follow a ${numberFormat.value}`}
        control={
          <SegmentedControl
            label="Number format"
            options={NUMBER_FORMAT_OPTIONS}
            {...numberFormat}
          />
        }
      />
    </SettingsGroup>
  );
}
