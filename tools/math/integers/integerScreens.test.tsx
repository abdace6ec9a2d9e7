import { screen } from '@testing-library/react-native';

import {
  copyToClipboard,
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  renderTool,
  selectOption,
  toggleSwitch,
} from '@/tests/toolScreen';

async function copyAllDigits() {
  await screen.findByText('Copy all digits', {}, { timeout: 60_000 });
  return copyToClipboard('Copy all digits');
}

describe('gcd-lcm', () => {
  beforeEach(() => renderTool('gcd-lcm'));

  it('gives 6 and 180 for 12, 18 and 30', () => {
    expect(['GCD', 'LCM'].map(getResultText)).toEqual(['6', '180']);
  });

  it('shows the prime factors in the steps', () => {
    expect(screen.getByText(/LCM = 2² × 3² × 5 = 180/)).toBeOnTheScreen();
  });

  it('names an item that is not an integer', () => {
    fillFields({ Numbers: '4, 2.5' });

    expect(getFieldError('values')).toBe('Item 2, “2.5”, is not a whole number');
  });

  it('keeps the GCD when the LCM exceeds its limit', () => {
    fillFields({ Numbers: Array.from({ length: 1000 }, (_, index) => 2 * index + 2).join('\n') });

    expect(['GCD', 'LCM'].map(getResultText)).toEqual(['2', 'Too large: over 200 digits']);
  });
});

describe('primes', () => {
  beforeEach(() => renderTool('primes'));

  it('factorizes 360 and finds the next prime', () => {
    expect(['Prime factors', 'Next prime'].map(getResultText)).toEqual(['2³ × 3² × 5', '367']);
  });

  it('factorizes a 15-digit semiprime', () => {
    fillFields({ Number: '341550071728321' });

    expect(getResultText('Prime factors')).toBe('10,670,053 × 32,010,157');
  });

  it.each([
    ['0', '0 is neither prime nor composite'],
    ['1', '1 is neither prime nor composite'],
    ['97', '97 is prime'],
  ])('classifies %s', (text, expected) => {
    fillFields({ Number: text });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('finds 25 primes up to 100', () => {
    selectOption('Primes in a range');

    expect(getResultText('Primes found')).toBe('25');
  });

  it('states the width limit of a range', () => {
    selectOption('Primes in a range');
    fillFields({ To: '1000000' });

    expect(getFieldError('end')).toContain('up to 100,000 apart');
  });
});

describe('modulo', () => {
  beforeEach(() => renderTool('modulo'));

  it('divides 17 by 5', () => {
    expect(['Quotient', 'Remainder'].map(getResultText)).toEqual(['3', '2']);
  });

  it('gives 2 for −7 mod 3', () => {
    fillFields({ Dividend: '-7', Divisor: '3' });

    expect(['Quotient', 'Remainder'].map(getResultText)).toEqual(['−3', '2']);
  });

  it('rejects a divisor of 0', () => {
    fillFields({ Divisor: '0' });

    expect(getFieldError('divisor')).toBe('Cannot divide by zero');
  });

  it('raises the inverse for a negative exponent', () => {
    selectOption('Power');
    fillFields({ Exponent: '-13' });

    expect(getResultText('Modular power')).toBe('86');
  });

  it('inverts 17 mod 3120', () => {
    selectOption('Inverse');

    expect(getResultText('Modular inverse')).toBe('2,753');
  });

  it('names the common factor when no inverse exists', () => {
    selectOption('Inverse');
    fillFields({ Number: '18' });

    expect(screen.getByTestId('result-message')).toHaveTextContent(
      '18 has no inverse mod 3,120: both are divisible by 6',
    );
  });
});

describe('base-conversion', () => {
  beforeEach(() => renderTool('base-conversion'));

  it('converts 255', () => {
    expect(['Hexadecimal', 'Binary'].map(getResultText)).toEqual(['FF', '1111 1111']);
  });

  it('copies 2⁶⁴ − 1 as sixteen F without grouping', async () => {
    fillFields({ Number: '18446744073709551615' });

    expect(await copyToClipboard()).toBe('F'.repeat(16));
  });

  it('copies every digit of a result that the panel truncates', async () => {
    fillFields({ Number: 'F'.repeat(256), 'From base': '16', 'To base': '2' });

    expect(await copyToClipboard()).toBe('1'.repeat(1024));
  });

  it('names an invalid digit under the field', () => {
    fillFields({ 'From base': '2' });

    expect(getFieldError('numberText')).toBe('“2” is not a digit in base 2. Use 0 and 1.');
  });

  it.each([
    ['XOR', '0000 0110'],
    ['NOT', '1111 0011'],
    ['Shift left', '0011 0000'],
  ])('applies %s', (operation, expected) => {
    selectOption('Bitwise');
    pickOption('Operation', operation);

    expect(getResultText('Binary')).toBe(expected);
  });

  it("encodes −42 in 16-bit two's complement", () => {
    selectOption("Two's complement");
    selectOption('16');

    expect(['Hexadecimal', 'Unsigned'].map(getResultText)).toEqual(['FFD6', '65,494']);
  });

  it('rejects a value outside the word', () => {
    selectOption("Two's complement");
    fillFields({ Number: '-129' });

    expect(getFieldError('wordText')).toBe('8 bits hold values from −128 to 255');
  });
});

describe('factorial', () => {
  beforeEach(() => renderTool('factorial'));

  it('shows every digit of 20!', () => {
    expect(getResultText('20!')).toBe('2,432,902,008,176,640,000');
  });

  it('shows the rounded 10000! and its digit count while the digits are in progress', () => {
    fillFields({ n: '10000' });

    expect(['10,000!', 'Digits'].map(getResultText)).toEqual(['2.8462596809E35659', '35,660']);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('copies every digit of 3000!', async () => {
    fillFields({ n: '3000' });

    expect(await copyAllDigits()).toMatch(/^41493596034378540855\d{9111}$/);
  });

  it('discards the calculation in progress when the input changes', async () => {
    fillFields({ n: '10000' });
    fillFields({ n: '100' });

    expect(await copyAllDigits()).toHaveLength(158);
  });
});

describe('combinations', () => {
  beforeEach(() => renderTool('combinations'));

  it('counts the hands of 5 out of 52', () => {
    expect(getResultText('C(52, 5)')).toBe('2,598,960');
  });

  it('counts the digits of C(10000, 5000)', () => {
    fillFields({ n: '10000', r: '5000' });

    expect(getResultText('Digits')).toBe('3,009');
  });

  it('explains the result of 0 when r exceeds n', () => {
    fillFields({ n: '3' });

    expect(screen.getByText('There is no way to choose 5 out of 3.')).toBeOnTheScreen();
  });
});

describe('permutations', () => {
  beforeEach(() => renderTool('permutations'));

  it('counts the orders of 3 out of 10', () => {
    expect(getResultText('P(10, 3)')).toBe('720');
  });

  it('counts with repetition', () => {
    toggleSwitch('With repetition');

    expect(getResultText('P(10, 3) with repetition')).toBe('1,000');
  });
});
