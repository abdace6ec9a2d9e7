import { ValueList } from '@/components/results/ValueList';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatAmount } from '@/lib/geometry/describeFigure';
import type { Variable } from '@/lib/geometry/solveShape';

export type LabelledAmount = Pick<Variable, 'label' | 'amount'>;

export function VariableList({ variables }: { variables: LabelledAmount[] }) {
  const formatter = useNumberFormatter();
  const copyText = useCopyText();
  if (variables.length === 0) return null;

  return (
    <ValueList
      pressHint="Copies the value"
      items={variables.map(({ label, amount }) => ({
        label,
        value: formatAmount(amount, formatter),
      }))}
      onPressItem={(index) =>
        copyText(({ formatNumber }) => formatNumber(variables[index].amount.value))
      }
    />
  );
}
