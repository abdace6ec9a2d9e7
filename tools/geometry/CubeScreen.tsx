import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { CUBE_VARIANTS } from '@/lib/geometry/solids/cube';

import { createShapeMode } from './shape/createShapeMode';

const modes = CUBE_VARIANTS.map(createShapeMode);

export default function CubeScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
