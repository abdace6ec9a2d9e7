import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { RECTANGLE_VARIANTS } from '@/lib/geometry/plane/rectangle';

import { createShapeMode } from './shape/createShapeMode';

const modes = RECTANGLE_VARIANTS.map(createShapeMode);

export default function RectangleScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
