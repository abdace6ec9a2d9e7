import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { modularInverseMode, modularPowerMode } from './integers/modularModes';
import { remainderMode } from './integers/remainderMode';

const modes = [remainderMode, modularPowerMode, modularInverseMode];

export default function ModuloScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
