import { InputError } from './InputError';

const MESSAGES = {
  'division-by-zero': 'Cannot divide by zero',
  'invalid-input': 'Invalid input',
  overflow: 'Overflow',
};

export type CalculationErrorCode = keyof typeof MESSAGES;

/** An arithmetic operation that has no value. */
export class CalculationError extends InputError {
  readonly code: CalculationErrorCode;

  constructor(code: CalculationErrorCode, message: string = MESSAGES[code]) {
    super(message);
    this.name = 'CalculationError';
    this.code = code;
  }
}
