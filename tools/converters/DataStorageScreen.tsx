import { UnitConverter } from '@/components/converter/UnitConverter';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { DATA_STORAGE } from '@/lib/units/quantities/dataStorage';

export default function DataStorageScreen({ tool }: ToolScreenProps) {
  return <UnitConverter tool={tool} quantities={[DATA_STORAGE]} />;
}
