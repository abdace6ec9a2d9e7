import { UTCDateMini } from '@date-fns/utc/date/mini';
import * as v from 'valibot';

import type { Field } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { citySchema } from '@/lib/datetime/zones/cities';
import { resolveLocalTime } from '@/lib/datetime/zones/zonedTime';

/** The fields before this one. A field with an error has the value null, and does not match. */
const sourceSchema = v.object({
  date: v.instance(UTCDateMini),
  time: v.number(),
  sourceCity: citySchema,
});

/** Shown only for a time that occurs twice in the source zone. */
export const occurrenceField: Field<'first' | 'second' | null> = {
  ...createChoiceField({
    label: 'This time happens twice',
    options: [
      { value: 'first', label: 'First time' },
      { value: 'second', label: 'Second time' },
    ],
  }),
  isVisible: (values) =>
    v.is(sourceSchema, values) &&
    resolveLocalTime(values, values.sourceCity.zoneName).kind === 'repeated',
};
