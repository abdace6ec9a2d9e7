import { FieldGrid } from '@/components/form/FieldGrid';
import { parseFields } from '@/components/form/parseFields';
import { TableCard } from '@/components/table/TableCard';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { SavedInputs } from '@/hooks/useToolInputs';
import { createRange } from '@/lib/createRange';
import { formatFunctionValue } from '@/lib/graph/formatGraphText';
import { addWithoutResidue } from '@/lib/number/decimal';

import { TABLE_FIELDS } from './graphFields';
import type { LabeledFunction } from './useGraph';

const ROW_COUNT = 11;

type ValueTableProps = {
  functions: LabeledFunction[];
  savedInputs: SavedInputs;
  onSave: (values: SavedInputs) => void;
};

export function ValueTable({ functions, savedInputs, onSave }: ValueTableProps) {
  const { values, ...fieldsState } = parseFields(TABLE_FIELDS, savedInputs, useNumberFormatter());
  const xValues = values
    ? createRange(ROW_COUNT).map((index) =>
        addWithoutResidue(values.tableStart, values.tableStep.times(index)),
      )
    : [];
  return (
    <TableCard
      title="Value table"
      columns={['x', ...functions.map(({ label }) => label)]}
      rowCount={xValues.length}
      formatRow={(rowIndex, formatter) => [
        formatter.formatExact(xValues[rowIndex]),
        ...functions.map(({ evaluateDecimal }) =>
          formatFunctionValue(evaluateDecimal(xValues[rowIndex]), formatter),
        ),
      ]}
    >
      <FieldGrid
        fields={TABLE_FIELDS}
        state={fieldsState}
        savedInputs={savedInputs}
        onSave={onSave}
      />
    </TableCard>
  );
}
