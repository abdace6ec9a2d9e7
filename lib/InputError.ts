/** Input for which no result exists. `message` is shown to the user and names the cause. */
export class InputError extends Error {
  /** The form field that shows the message. Without one, the result panel shows it. */
  readonly fieldName?: string;

  constructor(message: string, fieldName?: string) {
    super(message);
    this.name = 'InputError';
    this.fieldName = fieldName;
  }
}

/** An empty input. It is no error in an optional field. */
export class EmptyInputError extends InputError {}

export type Outcome<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: InputError };

/** Returns the value of `calculate`, or the InputError that it throws. Other errors propagate. */
export function catchInputError<Value>(calculate: () => Value): Outcome<Value> {
  try {
    return { value: calculate() };
  } catch (error) {
    if (error instanceof InputError) return { error };
    throw error;
  }
}
