import { Decimal } from '@/lib/number/decimal';

import { getRectangleVertices, getRegularVertices } from '../drawing/polygons';
import { drawPrism } from '../drawing/polyhedra';
import { getProportions } from '../drawing/primitives';
import {
  BASE_AREA,
  HEIGHT,
  LATERAL_AREA,
  LENGTH,
  SIDE,
  SIDE_COUNT,
  SPACE_DIAGONAL,
  SURFACE_AREA,
  VOLUME,
  WIDTH,
} from '../measure';
import { measureRegularPolygon, POLYGON_AREA_FORMULA } from '../plane/regularPolygon';
import { createInput, createOutput, defineShape } from '../shape';

export const cuboid = defineShape({
  id: 'cuboid',
  name: 'Cuboid',
  assumption: 'A box with right angles',
  inputs: {
    length: createInput(LENGTH, '6'),
    width: createInput(WIDTH, '3'),
    height: createInput(HEIGHT, '4'),
  },
  highlights: [VOLUME, SURFACE_AREA, SPACE_DIAGONAL],
  solve({ length, width, height }) {
    const baseArea = length.times(width);
    const surfaceArea = length.plus(width).times(height).plus(baseArea).times(2);
    const [frontWidth, depth, topY] = getProportions(length, width, height);
    return {
      outputs: [
        createOutput(VOLUME, '{l} × {w} × {h}', baseArea.times(height)),
        createOutput(SURFACE_AREA, '2 × ({l} × {w} + {l} × {h} + {w} × {h})', surfaceArea),
        createOutput(SPACE_DIAGONAL, '√({l}² + {w}² + {h}²)', Decimal.hypot(length, width, height)),
      ],
      drawing: drawPrism(getRectangleVertices(frontWidth, depth), topY, ['l', 'w'], 'h'),
    };
  },
});

export const prism = defineShape({
  id: 'prism',
  name: 'Prism',
  assumption: 'The base is a regular polygon',
  inputs: {
    sideCount: createInput(SIDE_COUNT, '6'),
    side: createInput(SIDE, '2'),
    height: createInput(HEIGHT, '4'),
  },
  highlights: [VOLUME, SURFACE_AREA],
  solve({ sideCount, side, height }) {
    const base = measureRegularPolygon(sideCount, side);
    const lateralArea = base.perimeter.times(height);
    const [width, topY] = getProportions(base.circumradius.times(2), height);
    return {
      outputs: [
        createOutput(BASE_AREA, POLYGON_AREA_FORMULA, base.area),
        createOutput(VOLUME, '{B} × {h}', base.area.times(height)),
        createOutput(LATERAL_AREA, '{n} × {a} × {h}', lateralArea),
        createOutput(SURFACE_AREA, '2 × {B} + {L}', base.area.times(2).plus(lateralArea)),
      ],
      drawing: drawPrism(getRegularVertices(sideCount, width / 2), topY, ['a'], 'h'),
    };
  },
});
