import { AppText } from '@/components/AppText';
import { PickerButton } from '@/components/PickerButton';
import { createRange } from '@/lib/createRange';
import { MAX_DIMENSION } from '@/lib/matrix/matrixInput';
import { formatCount } from '@/lib/text/formatCount';

import type { SizeControlProps } from './matrixField';

type DimensionPickerProps = {
  matrixLabel: string;
  dimension: 'row' | 'column';
  count: number;
  onChange: (count: number) => void;
};

function DimensionPicker({ matrixLabel, dimension, count, onChange }: DimensionPickerProps) {
  const options = createRange(MAX_DIMENSION, 1).map((optionCount) => ({
    value: String(optionCount),
    label: formatCount(optionCount, dimension),
  }));
  return (
    <PickerButton
      label={`${matrixLabel} ${dimension}s`}
      options={options}
      value={String(count)}
      onChange={(value) => onChange(Number(value))}
    >
      <AppText variant="strong" color="primary">
        {formatCount(count, dimension)}
      </AppText>
    </PickerButton>
  );
}

export function DimensionPickers({ matrixLabel, size, onChange }: SizeControlProps) {
  return (
    <>
      <DimensionPicker
        matrixLabel={matrixLabel}
        dimension="row"
        count={size.rowCount}
        onChange={(rowCount) => onChange({ ...size, rowCount })}
      />
      <DimensionPicker
        matrixLabel={matrixLabel}
        dimension="column"
        count={size.columnCount}
        onChange={(columnCount) => onChange({ ...size, columnCount })}
      />
    </>
  );
}
