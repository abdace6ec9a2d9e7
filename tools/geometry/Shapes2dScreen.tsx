import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { PLANE_SHAPES } from '@/lib/geometry/plane/planeShapes';

import { createShapeMode } from './shape/createShapeMode';

const modes = PLANE_SHAPES.map(createShapeMode);

export default function Shapes2dScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
