import { UnitConverter } from '@/components/converter/UnitConverter';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { TIME } from '@/lib/units/quantities/time';

export default function TimeScreen({ tool }: ToolScreenProps) {
  return <UnitConverter tool={tool} quantities={[TIME]} />;
}
