import { InputError } from '@/lib/InputError';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';

const HYDRATE_DOT_PATTERN = /[*•⋅∙・×]/g;
const STATE_PATTERN = /\(\s*(?:aq|s|l|g|cr)\s*\)$/;

/** Charges that cannot be a count: SO4²⁻, SO4^2-, SO4(2-). */
const MARKED_CHARGE_PATTERN = /(?:[¹²³⁴-⁹]?[⁺⁻]|[¹²³⁴-⁹][+-]|\^\d?[+-]|\^[+-]\d|\(\d?[+-]\))$/;
/** A sign with no digit beside it: Na+, OH-. */
const SIGN_ONLY_CHARGE_PATTERN = /([A-Za-z)\]}])\s*[+-]+$/;
/** The digit is the charge in Fe3+ and a count in NH4+. */
const AMBIGUOUS_CHARGE_PATTERN = /(?:\d+\s*[+-]+\d*|[+-]\d+)$/;

/** Without this check, Fe(III) would contain three iodine atoms. */
const OXIDATION_STATE_PATTERN = /\((?:I{1,3}|IV|VI{0,3})\)/i;
/** Without this check, the polymer (c2h4)n would contain nitrogen. */
const REPEAT_COUNT_PATTERN = /[)\]]n$/;
/** A number after a space that may be a count or a coefficient: "CuSO4 5H2O", "NaCl 2H2O". */
const AMBIGUOUS_SPACE_PATTERN = /[a-z)\]}]\s*\d+\s+\d|[a-z)\]}]\s+\d+(?:[a-z]|\s+H2O)/i;

function assertUnambiguous(text: string): void {
  const charge = AMBIGUOUS_CHARGE_PATTERN.exec(text)?.[0];
  if (charge) {
    throw new InputError(
      `“${charge}” could be a count or a charge. Leave the charge out, or put ^ before it, as in SO4^2-.`,
    );
  }
  const oxidationState = OXIDATION_STATE_PATTERN.exec(text)?.[0];
  if (oxidationState) {
    throw new InputError(
      `“${oxidationState}” looks like an oxidation state. Leave it out, or remove the brackets if you mean atoms.`,
    );
  }
  if (REPEAT_COUNT_PATTERN.test(text)) {
    throw new InputError('Replace n with the number of units, or type N for nitrogen.');
  }
  if (AMBIGUOUS_SPACE_PATTERN.test(text)) {
    throw new InputError(
      'Remove the space before the number, or put a dot there for a hydrate, as in CuSO4.5H2O.',
    );
  }
}

/** Reduces typed or pasted text to symbols, numbers, brackets and dots, without state or charge. */
export function normalizeFormula(input: string): { text: string; hasCharge: boolean } {
  const chargedText = normalizeCharacters(input)
    .replace(/[₀-₉]/g, (digit) => digit.normalize('NFKD'))
    .replace(HYDRATE_DOT_PATTERN, '·')
    .trim()
    .replace(STATE_PATTERN, '')
    .trim();
  const neutralText = chargedText
    .replace(MARKED_CHARGE_PATTERN, '')
    .replace(SIGN_ONLY_CHARGE_PATTERN, '$1');

  assertUnambiguous(neutralText);
  return { text: neutralText.replace(/\s/g, ''), hasCharge: neutralText !== chargedText };
}
