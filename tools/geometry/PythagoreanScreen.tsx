import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { RIGHT_TRIANGLE_VARIANTS } from '@/lib/geometry/triangle/rightTriangle';

import { createShapeMode } from './shape/createShapeMode';

const modes = RIGHT_TRIANGLE_VARIANTS.map(createShapeMode);

export default function PythagoreanScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
