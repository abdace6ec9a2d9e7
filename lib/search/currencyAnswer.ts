import { formatCaptureDate } from '@/lib/currency/captureDate';
import { convertCurrency } from '@/lib/currency/convertCurrency';
import type { Currency } from '@/lib/currency/currencies';
import { createCurrencyInputs, parseAmount } from '@/lib/currency/currencyInput';
import { formatAmountWithCode } from '@/lib/currency/formatCurrency';
import { InputError } from '@/lib/InputError';

import type { Operand, SourceOperand } from './parseOperand';
import type { AnswerOptions, ConversionAnswer } from './searchAnswer';

function requireSingleCurrency({ currencies }: Operand): Currency {
  if (currencies.length === 1) return currencies[0];
  const codes = currencies.map(({ code }) => code).join(', ');
  throw new InputError(`Several currencies have that name. Use a code: ${codes}`);
}

export function buildCurrencyAnswer(
  source: SourceOperand,
  target: Operand,
  { formatter, rateSet, dateOrder }: AnswerOptions,
): ConversionAnswer {
  const from = requireSingleCurrency(source);
  const to = requireSingleCurrency(target);
  const [amountText] = source.numberTexts;
  const amount = parseAmount(amountText);
  const result = convertCurrency(amount, from.code, to.code, rateSet);
  return {
    kind: 'conversion',
    title: `${from.name} to ${to.name}`,
    sourceText: `${formatter.formatExact(amount)} ${from.code}`,
    resultText: formatAmountWithCode(result, to.code, formatter),
    note: `Rates from ${formatCaptureDate(rateSet.capturedAt, dateOrder)}`,
    toolId: 'currency',
    toolInputs: createCurrencyInputs({ amountText, fromCode: from.code, toCode: to.code }),
  };
}
