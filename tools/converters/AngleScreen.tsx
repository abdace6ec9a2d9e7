import { UnitConverter } from '@/components/converter/UnitConverter';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { ANGLE } from '@/lib/units/quantities/angle';

export default function AngleScreen({ tool }: ToolScreenProps) {
  return <UnitConverter tool={tool} quantities={[ANGLE]} />;
}
