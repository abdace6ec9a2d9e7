import type { Option } from '@/components/option';
import type { Unit } from '@/lib/units/unit';

export function createUnitOption({ id, name, symbol, aliases }: Unit): Option {
  return { value: id, label: name, description: symbol, keywords: aliases };
}
