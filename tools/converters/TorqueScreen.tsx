import { UnitConverter } from '@/components/converter/UnitConverter';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { TORQUE } from '@/lib/units/quantities/torque';

export default function TorqueScreen({ tool }: ToolScreenProps) {
  return <UnitConverter tool={tool} quantities={[TORQUE]} />;
}
