import { mapField, type Field } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createRowsField } from '@/components/form/fields/rowsField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { SavedInputs } from '@/hooks/useToolInputs';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { MAX_MONEY_AMOUNT } from '@/lib/finance/money';
import {
  ITEM_REFERENCE,
  LENGTH_MEASURE,
  VOLUME_MEASURE,
  WEIGHT_MEASURE,
  type OfferMeasure,
} from '@/lib/finance/pricing/offerMeasures';
import type { Decimal } from '@/lib/number/decimal';

import { buildComparisonResult } from './pricing/buildComparisonResult';

const QUANTITY_OPTIONS = { label: 'Quantity', greaterThan: 0, max: 1e9, width: 'half' } as const;

function createOffersField(quantityField: Field<Decimal>, initialRows: SavedInputs[]) {
  return createRowsField({
    rowName: 'offer',
    fields: {
      // A money field would round a price such as 3.459 for a gallon of fuel.
      price: createNumberField({
        label: 'Price',
        greaterThan: 0,
        max: MAX_MONEY_AMOUNT,
        width: 'third',
      }),
      quantity: quantityField,
    },
    initialRows,
    minRowCount: 2,
    maxRowCount: 6,
  });
}

function createReferenceField({ references }: OfferMeasure) {
  const labels = references.map(({ label }) => label);
  return mapField(
    createChoiceField({
      label: 'Show price per',
      control: 'chips',
      options: labels.map((label) => ({ value: label, label })),
    }),
    (label) => references[labels.indexOf(label)],
  );
}

function createMeasuredOffersField({ quantity, unitIds, exampleOffers }: OfferMeasure) {
  const initialUnitId = exampleOffers[0].unitId;
  const quantityField = createQuantityField({
    ...QUANTITY_OPTIONS,
    quantity,
    unitIds,
    initialUnitId,
  });
  return createOffersField(
    mapField(quantityField, ({ baseValue }) => baseValue),
    exampleOffers.map(({ price, amount, unitId }) => ({
      price,
      quantity: { texts: [amount], unitId },
    })),
  );
}

// Each mode saves its offers under its own field name, so a weight is never read as a volume.
const modes = [
  createMode({
    id: 'weight',
    label: 'Weight',
    fields: {
      weightOffers: createMeasuredOffersField(WEIGHT_MEASURE),
      weightReference: createReferenceField(WEIGHT_MEASURE),
    },
    buildResult: ({ weightOffers, weightReference }, formatter) =>
      buildComparisonResult(weightOffers, weightReference, formatter),
  }),
  createMode({
    id: 'volume',
    label: 'Volume',
    fields: {
      volumeOffers: createMeasuredOffersField(VOLUME_MEASURE),
      volumeReference: createReferenceField(VOLUME_MEASURE),
    },
    buildResult: ({ volumeOffers, volumeReference }, formatter) =>
      buildComparisonResult(volumeOffers, volumeReference, formatter),
  }),
  createMode({
    id: 'length',
    label: 'Length',
    fields: {
      lengthOffers: createMeasuredOffersField(LENGTH_MEASURE),
      lengthReference: createReferenceField(LENGTH_MEASURE),
    },
    buildResult: ({ lengthOffers, lengthReference }, formatter) =>
      buildComparisonResult(lengthOffers, lengthReference, formatter),
  }),
  createMode({
    id: 'count',
    label: 'Count',
    fields: {
      countOffers: createOffersField(createNumberField({ ...QUANTITY_OPTIONS, suffix: 'items' }), [
        { price: '2.10', quantity: '6' },
        { price: '3.84', quantity: '12' },
      ]),
    },
    buildResult: ({ countOffers }, formatter) =>
      buildComparisonResult(countOffers, ITEM_REFERENCE, formatter),
  }),
];

export default function PriceComparisonScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
