import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { MEN_SHOE_CHART, WOMEN_SHOE_CHART } from '@/lib/sizes/adultShoeCharts';
import { CHILD_SHOE_CHART } from '@/lib/sizes/childShoeChart';

import { createShoeFields, systemField } from './sizes/shoeFields';
import {
  createShoeResultBuilder,
  describeAdultMethod,
  describeChildMethod,
} from './sizes/shoeResult';

const childFields = createShoeFields(CHILD_SHOE_CHART, '160');
const buildChildResult = createShoeResultBuilder(CHILD_SHOE_CHART, describeChildMethod);

const modes = [
  createMode({
    id: 'men',
    label: 'Men',
    fields: { system: systemField, ...createShoeFields(MEN_SHOE_CHART, '260') },
    buildResult: createShoeResultBuilder(MEN_SHOE_CHART, describeAdultMethod),
  }),
  createMode({
    id: 'women',
    label: 'Women',
    fields: { system: systemField, ...createShoeFields(WOMEN_SHOE_CHART, '240') },
    buildResult: createShoeResultBuilder(WOMEN_SHOE_CHART, describeAdultMethod),
  }),
  createMode({
    id: 'children',
    label: 'Children',
    // An adult's input is outside this chart, so these inputs are saved under names of their own.
    fields: {
      system: systemField,
      childFoot: childFields.foot,
      childEu: childFields.eu,
      childUk: childFields.uk,
      childUs: childFields.us,
    },
    buildResult: ({ system, childFoot, childEu, childUk, childUs }, formatter) =>
      buildChildResult(
        { system, foot: childFoot, eu: childEu, uk: childUk, us: childUs },
        formatter,
      ),
  }),
];

export default function ShoeSizeScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
