/** Every text box receives each of these. */
export const REQUIRED_TEXTS = ['', '0', '-1', '1e100', '-1e100', '1e-100', '9'.repeat(400), 'abc'];

const NUMBER_TEXTS = [
  ...'-0 1 2 3 0.5 -0.5 0.01 0.004 90 100 180 360 -100 9999 1e6 1e9 1e15 1e50 1e-15'.split(' '),
  ...'-1e-100 1e999999999 1/3 1/0 50% 1,234 . - ∞ constructor'.split(' '),
  '9'.repeat(99),
  `0.${'9'.repeat(399)}`,
  `1.${'0'.repeat(398)}1`,
  `1.${'0'.repeat(30)}1`,
  `2.${'142857093'.repeat(44)}`,
];

const LIST_TEXTS = [
  '0 0 0 0 0',
  '7 7 7 7 7',
  '1e100 -1e100 1e-100 0 1',
  '1e-100 2e-100 3e-100 4e-100 5e-100',
  `1 1 1 1 1.${'0'.repeat(30)}1`,
];

const DATE_AND_TIME_TEXTS = [
  ...'0001-01-01 1000-01-01 1900-01-01 2024-02-29 2100-12-31 9999-12-31 2027-02-30'.split(' '),
  ...'0:00 24:00 23:59:59 99999:59'.split(' '),
];

const FORMULA_TEXTS = [
  ...'1/x x^x^x 1e99x^99 tan(x) ln(-x^2) x! H0 Og999999'.split(' '),
  `${'('.repeat(40)}H${')9'.repeat(40)}`,
];

export const INPUT_TEXTS = [
  ...REQUIRED_TEXTS,
  ...NUMBER_TEXTS,
  ...LIST_TEXTS,
  ...DATE_AND_TIME_TEXTS,
  ...FORMULA_TEXTS,
];
