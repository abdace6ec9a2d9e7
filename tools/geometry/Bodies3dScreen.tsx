import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { SOLID_SHAPES } from '@/lib/geometry/solids/solidShapes';

import { createShapeMode } from './shape/createShapeMode';

const modes = SOLID_SHAPES.map(createShapeMode);

export default function Bodies3dScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
