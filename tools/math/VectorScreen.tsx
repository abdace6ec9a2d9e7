import type { FieldWidth } from '@/components/form/field';
import { createFractionField } from '@/components/form/fields/fractionField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { buildVectorResult } from './vector/buildVectorResult';

function createComponentFields(width: FieldWidth) {
  return {
    ax: createFractionField({ label: 'A x', initialValue: '1', width }),
    ay: createFractionField({ label: 'A y', initialValue: '2', width }),
    az: createFractionField({ label: 'A z', initialValue: '3', width }),
    bx: createFractionField({ label: 'B x', initialValue: '4', width }),
    by: createFractionField({ label: 'B y', initialValue: '5', width }),
    bz: createFractionField({ label: 'B z', initialValue: '6', width }),
  };
}

function createPlanarFields() {
  const { ax, ay, bx, by } = createComponentFields('half');
  return { ax, ay, bx, by };
}

const modes = [
  createMode({
    id: '3d',
    label: '3D',
    fields: createComponentFields('third'),
    buildResult: ({ ax, ay, az, bx, by, bz }, formatter) =>
      buildVectorResult([ax, ay, az], [bx, by, bz], formatter),
  }),
  createMode({
    id: '2d',
    label: '2D',
    fields: createPlanarFields(),
    buildResult: ({ ax, ay, bx, by }, formatter) =>
      buildVectorResult([ax, ay], [bx, by], formatter),
  }),
];

export default function VectorScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
