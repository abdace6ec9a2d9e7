import { assertWithinLimits } from './limits';

describe('assertWithinLimits', () => {
  it.each([
    ['1000 characters', '1'.repeat(1000)],
    ['999 characters and a value token', `${'1'.repeat(999)}[0.${'3'.repeat(50)}]`],
    ['100 levels of parentheses', `${'('.repeat(100)}1`],
    ['200 consecutive groups', '(1)'.repeat(200)],
  ])('accepts %s', (_description, expression) => {
    expect(() => assertWithinLimits(expression)).not.toThrow();
  });

  it.each([
    ['1001 characters', '1'.repeat(1001), 'at most 1000 characters'],
    ['1001 value tokens', '[1]'.repeat(1001), 'at most 1000 characters'],
    ['101 levels of parentheses', '('.repeat(101), 'at most 100 levels'],
    ['101 nested functions', 'sin('.repeat(101), 'at most 100 levels'],
    ['101 levels after an unmatched parenthesis', `)${'('.repeat(101)}`, 'at most 100 levels'],
  ])('rejects %s', (_description, expression, expectedMessage) => {
    expect(() => assertWithinLimits(expression)).toThrow(expectedMessage);
  });
});
