import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import type { NormalRegion } from '@/lib/probability/normal';

export const regionField = createChoiceField({
  label: 'Area',
  options: [
    { value: 'below', label: 'Below' },
    { value: 'above', label: 'Above' },
    { value: 'between', label: 'Between' },
  ],
});

export const distributionFields = {
  mean: createNumberField({ label: 'Mean μ', initialValue: '0', width: 'half' }),
  standardDeviation: createNumberField({
    label: 'Std deviation σ',
    initialValue: '1',
    greaterThan: 0,
    width: 'half',
  }),
};

export function formatEvent(region: NormalRegion, [bound, upperBound]: string[]): string {
  if (region === 'between') return `P(${bound} ≤ X ≤ ${upperBound})`;
  return `P(X ${region === 'below' ? '≤' : '≥'} ${bound})`;
}
