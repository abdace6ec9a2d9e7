import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { CIRCLE_VARIANTS } from '@/lib/geometry/plane/circle';

import { createShapeMode } from './shape/createShapeMode';

const modes = CIRCLE_VARIANTS.map(createShapeMode);

export default function CircleScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
