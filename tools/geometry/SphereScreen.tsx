import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { SPHERE_VARIANTS } from '@/lib/geometry/solids/sphere';

import { createShapeMode } from './shape/createShapeMode';

const modes = SPHERE_VARIANTS.map(createShapeMode);

export default function SphereScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
