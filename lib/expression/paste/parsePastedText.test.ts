import { parsePastedText } from './parsePastedText';

function getExpression(text: string): string {
  return parsePastedText(text, 'dot').expression;
}

describe('parsePastedText', () => {
  it.each([
    ['3x4', '3×4'],
    ['3 X 4', '3×4'],
    ['3 x -4', '3×-4'],
    ['2x(3+4)', '2×(3+4)'],
    ['2x$3', '2×3'],
    ['2·3', '2×3'],
    ['2×e−3', '2×e-3'],
    ['2pi', '2π'],
    ['2 * PI', '2×π'],
    ['2xpi', '2×π'],
    ['LN(E)', 'ln(e)'],
    ['2³', '2^3'],
    ['10⁻³', '10^-3'],
    ['6.02×10^23', '6.02×10^23'],
    ['6.02 x 10²³', '6.02×10^23'],
    ['6.02 e+23', '6.02E23'],
    ['[1+2]{3}', '(1+2)(3)'],
    ['[5]', '(5)'],
    ['2 (3 + 4)', '2(3+4)'],
    ['（１＋２）＊３', '(1+2)×3'],
    ['+5 * +2', '+5×+2'],
    ['-$5', '-5'],
    ['1 1/2 + ½', '(1+1÷2)+(1÷2)'],
    ['2^½', '2^(1÷2)'],
    ['1 234/5', '1234÷5'],
    ['arcsin(1)', 'asin(1)'],
    ['sin⁻¹(1)', 'asin(1)'],
    ['log10(100)', 'log(100)'],
    ['=2+3', '2+3'],
    ['2 + 3 = 5', '2+3'],
  ])('converts the notation of "%s" to %s', (text, expression) => {
    expect(parsePastedText(text, 'dot')).toEqual({ expression, omittedWords: [] });
  });

  it.each([
    ['√16', '√(16)'],
    ['sqrt 16', '√(16)'],
    ['sin 30 + 1', 'sin(30)+1'],
    ['sin -30', 'sin(-30)'],
    ['√3/2', '√(3)÷2'],
    ['ln 8 / ln 2', 'ln(8)÷ln(2)'],
    ['√√16+9', '√(√(16))+9'],
    ['√sin(30)+1', '√(sin(30))+1'],
  ])('adds the parentheses that "%s" lacks', (text, expected) => {
    expect(getExpression(text)).toBe(expected);
  });

  it.each([
    ['5 million', '5', ['million']],
    ['5M€', '5', ['M']],
    ['tax 5 EUR + pizza 12 EUR', '5+12', ['tax', 'EUR', 'pizza']],
    ['Sub-total: 5', '5', ['Sub-total']],
    ['Order - total: 5', '5', ['Order', 'total']],
    ['e-mail: 5', '5', ['e-mail']],
    ['Vitamin E 5', '5', ['Vitamin', 'E']],
    ['tan shoes 40', '40', ['tan', 'shoes']],
    ['x = 5', '5', ['x']],
    ['5 km/h', '5', ['km/h']],
    ['20 m²', '20', ['m²']],
    ['9.8 m/s^2', '9.8', ['m/s^2']],
    ['3m x 4m', '3×4', ['m']],
    ['$5/kg × 3', '5×3', ['kg']],
    ['-USD 5', '-5', ['USD']],
    ['Rs.500', '500', ['Rs.']],
    ['Total (net): 5', '5', ['Total', 'net']],
    ['Rate (%): 5', '5', ['Rate', '%']],
    ['It is 1.5.', '1.5', ['It', 'is']],
    ['5 apples!', '5', ['apples', '!']],
    ['5-', '5', ['-']],
    ['Итого: 1 234,50 руб.', '1234.50', ['Итого', 'руб']],
    ['ποσό 5', '5', ['ποσό']],
    ['合計：１，２３４円', '1234', ['合計', '円']],
    ['5 👍', '5', ['👍']],
  ])('names what it leaves out of %j', (text, expression, omittedWords) => {
    expect(parsePastedText(text, 'dot')).toEqual({ expression, omittedWords });
  });

  it('names a word with its own punctuation in the comma format', () => {
    expect(parsePastedText('z.B. 5', 'comma').omittedWords).toEqual(['z.B']);
  });

  it.each([
    '12 34',
    '12:30',
    '12\n-34',
    '5; -3',
    '1/2 1/4',
    '5 e 6',
    '15% of 80',
    '20% off 80',
    '10 % 3',
    '$5/month for 12 months',
    '42.50 (2 items)',
    '120 (15%)',
    '(555) 123-4567',
    '1 EUR = 1.08 USD',
    'x=5, y=6',
  ])('reports two separate numbers in %j', (text) => {
    expect(() => getExpression(text)).toThrow('The copied text has two separate numbers');
  });

  it.each([
    ['cot(30)', 'cot'],
    ['cot 30', 'cot'],
    ['2 + max(1;2)', 'max'],
    ['log2(8)', 'log2'],
  ])('names the unknown function in "%s"', (text, name) => {
    expect(() => getExpression(text)).toThrow(`Unknown function: ${name}`);
  });

  it.each(['log(8,2)', '=LOG(1000,10)'])('does not read the base of "%s" as decimals', (text) => {
    expect(() => getExpression(text)).toThrow('log has base 10');
  });

  it.each([
    ['|-5|', '|'],
    ['2+3)×4', ')'],
    ['3x^2', '^'],
    ['sin²(30)', '²'],
    ['2²!', '!'],
    ['* 5', '*'],
  ])('names the symbol that it cannot use in "%s"', (text, symbol) => {
    expect(() => getExpression(text)).toThrow(`Cannot use the “${symbol}” in the copied text`);
  });

  it.each(['sin pi/6', 'sin 2pi', 'sin 2^3'])('asks for parentheses in "%s"', (text) => {
    expect(() => getExpression(text)).toThrow('Add parentheses to show what “sin” applies to');
  });

  it.each(['1.2.3', '1,2,3'])('reports the invalid number "%s"', (text) => {
    expect(() => getExpression(text)).toThrow('digits that do not form one number');
  });

  it.each(['', ' \n', 'apple pie', 'sin(x)', '+'])('reports no number in %j', (text) => {
    expect(() => getExpression(text)).toThrow('The copied text has no number');
  });

  it('accepts an expression of the maximum length with spaces in it', () => {
    expect(getExpression(`10${' + 1'.repeat(499)}`)).toHaveLength(1000);
  });

  it.each([
    ['1 MB of text', '1'.repeat(1_000_000), 'too long to paste'],
    ['1,001 tokens', `1${'+1'.repeat(500)}`, 'too long to paste'],
    ['1,001 digits', '1'.repeat(1001), 'at most 1000 characters'],
    ['101 open parentheses', `${'('.repeat(101)}1`, 'at most 100 levels'],
  ])('refuses %s', (_description, text, message) => {
    expect(() => getExpression(text)).toThrow(message);
  });
});
