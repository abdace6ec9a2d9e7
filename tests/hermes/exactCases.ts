import Fraction from 'fraction.js';

import { summarizeCashFlows } from '@/lib/finance/cashFlow/summarizeCashFlows';
import { applyBitwiseOperation } from '@/lib/integers/bitwise';
import { factorizeInteger } from '@/lib/integers/factorization';
import { calculateModularPower } from '@/lib/integers/modular';
import { isPrime } from '@/lib/integers/primality';
import { listPrimes } from '@/lib/integers/primeRange';
import { formatInRadix, parseRadixInteger } from '@/lib/integers/radix';
import { invertMatrix } from '@/lib/matrix/elimination';
import { createMatrix } from '@/lib/matrix/matrix';
import { Decimal } from '@/lib/number/decimal';

import type { TestCase } from './testCase';

function convertBase(text: string, sourceRadix: number, targetRadix: number): string {
  return formatInRadix(parseRadixInteger(text, sourceRadix, 'dot').value, targetRadix);
}

const HILBERT_MATRIX = createMatrix(
  { rowCount: 6, columnCount: 6 },
  (rowIndex, columnIndex) => new Fraction(1, rowIndex + columnIndex + 1),
);

/** Expected values are from Python and SymPy. */
export const EXACT_CASES: TestCase[] = [
  { name: '999999999999989 is prime', calculate: () => isPrime(999999999999989), expected: true },
  {
    name: 'factors of a 15-digit semiprime',
    calculate: () => factorizeInteger(341550071728321),
    expected: [
      { prime: 10670053, exponent: 1 },
      { prime: 32010157, exponent: 1 },
    ],
  },
  {
    name: 'primes in the last range below 1E15',
    calculate: () => listPrimes(1e15 - 1000, 1e15).length,
    expected: 23,
  },
  {
    name: 'modular power of 100-digit numbers',
    calculate: () =>
      String(
        calculateModularPower(
          BigInt('7'.repeat(100)),
          BigInt('8'.repeat(100)),
          BigInt('1234567891'.repeat(10)),
        ),
      ),
    expected:
      '716434247071643424707164342470716434247071643424707164342470716434247071643424707164342470716434247',
  },
  {
    name: '256 decimal digits to hexadecimal',
    calculate: () => convertBase(`${'1234567890'.repeat(25)}123456`, 10, 16),
    expected:
      'A864120E7DEFF4417E51890ADD3D334ABE35D9EC355D10F7692804A7B31B305D91007ABE' +
      'B9C5F1AD29B1947E9FA8710A8A88D785592612EA64C371D1FCF99E0E32214FA1794FDA1D' +
      '46C060DE48E95A290E1BFF4F190D84E73C74D27CA07CF6A0F5A7F81B5C9172DCBAC0',
  },
  {
    name: '256 base-36 digits to base 6',
    calculate: () => convertBase(`-${'Z'.repeat(256)}`, 36, 6),
    expected: `-${'5'.repeat(512)}`,
  },
  {
    name: 'arithmetic shift of the lowest 64-bit value',
    calculate: () =>
      String(applyBitwiseOperation('arithmetic-shift-right', -9223372036854775808n, 4n, 64)),
    expected: '17870283321406128128',
  },
  {
    name: 'inverse of the 6×6 Hilbert matrix',
    calculate: () => invertMatrix(HILBERT_MATRIX).inverse.map((row) => row.join(' ')),
    expected: [
      '36 -630 3360 -7560 7560 -2772',
      '-630 14700 -88200 211680 -220500 83160',
      '3360 -88200 564480 -1411200 1512000 -582120',
      '-7560 211680 -1411200 3628800 -3969000 1552320',
      '7560 -220500 1512000 -3969000 4410000 -1746360',
      '-2772 83160 -582120 1552320 -1746360 698544',
    ],
  },
  {
    name: 'sum and double IRR of cash flows in fixed point',
    calculate() {
      const flows = [-100, 220, -121].map((flow) => new Decimal(flow));
      const { netTotal, internalRates } = summarizeCashFlows(flows);
      return [netTotal, internalRates.ratePercents];
    },
    expected: ['-1', ['10']],
  },
];
