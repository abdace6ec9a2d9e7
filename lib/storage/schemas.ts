import * as v from 'valibot';

/** A UTC time in the notation of `Date.toISOString`, in which text order is time order. */
export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => new Date(text).toJSON() === text),
);

/** A finite number in the notation of `Decimal.toString`. */
export const decimalTextSchema = v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?(e[+-]?\d{1,4})?$/i));

/** Like `v.array`, but drops the items that fail `itemSchema` instead of failing as a whole. */
export function createFilteredArraySchema<Item>(itemSchema: v.GenericSchema<unknown, Item>) {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((items) =>
      items.flatMap((item) => {
        const result = v.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}
