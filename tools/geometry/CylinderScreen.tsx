import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { CYLINDER_VARIANTS } from '@/lib/geometry/solids/cylinder';

import { createShapeMode } from './shape/createShapeMode';

const modes = CYLINDER_VARIANTS.map(createShapeMode);

export default function CylinderScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
