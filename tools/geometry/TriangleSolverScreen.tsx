import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { TRIANGLE_CASES } from '@/lib/geometry/triangle/triangleCases';

import { createShapeMode } from './shape/createShapeMode';

const modes = TRIANGLE_CASES.map(createShapeMode);

export default function TriangleSolverScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
