import { createMode, type ToolMode } from '@/components/form/toolMode';
import type { Shape } from '@/lib/geometry/shape';
import { solveShape } from '@/lib/geometry/solveShape';

import { buildShapeResult } from './buildShapeResult';
import { ExampleDiagram } from './ShapeDiagram';
import { createShapeFields } from './shapeFields';

export function createShapeMode(shape: Shape): ToolMode {
  return createMode({
    id: shape.id,
    label: shape.modeLabel ?? shape.name,
    heading: shape.assumption,
    fallbackContent: <ExampleDiagram shape={shape} />,
    fields: createShapeFields(shape),
    buildResult(values, formatter) {
      const fieldValues = Object.values(values);
      const amounts = Object.assign({}, ...fieldValues.map((value) => value.amounts));
      const selectedUnits = Object.assign({}, ...fieldValues.map((value) => value.selectedUnits));
      return buildShapeResult(
        shape,
        solveShape(shape, amounts, selectedUnits, formatter),
        formatter,
      );
    },
  });
}
