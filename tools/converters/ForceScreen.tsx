import { UnitConverter } from '@/components/converter/UnitConverter';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { FORCE } from '@/lib/units/quantities/force';

export default function ForceScreen({ tool }: ToolScreenProps) {
  return <UnitConverter tool={tool} quantities={[FORCE]} />;
}
