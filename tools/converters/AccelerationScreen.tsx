import { UnitConverter } from '@/components/converter/UnitConverter';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { ACCELERATION } from '@/lib/units/quantities/acceleration';

export default function AccelerationScreen({ tool }: ToolScreenProps) {
  return <UnitConverter tool={tool} quantities={[ACCELERATION]} />;
}
