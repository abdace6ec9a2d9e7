import { createFractionField } from '@/components/form/fields/fractionField';
import { createIntegerField } from '@/components/form/fields/numberFields';

export const firstTermField = createFractionField({
  label: 'First term',
  initialValue: '3',
  width: 'half',
});

export function createTermCountField(max = 1_000_000) {
  return createIntegerField({ label: 'Terms', initialValue: '20', min: 1, max });
}
