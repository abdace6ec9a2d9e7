import { calculateFibonacciSequence } from './fibonacci';

it.each([
  [1, '1'],
  [2, '1'],
  [20, '6765'],
  [100, '354224848179261915075'],
  [
    1000,
    '43466557686937456435688527675040625802564660517371780402481729089536555417949051890403879840079255169295922593080322634775209689623239873322471161642996440906533187938298969649928516003704476137795166849228875',
  ],
])('calculates term %d exactly', (termCount, expected) => {
  expect(String(calculateFibonacciSequence(termCount).terms[termCount - 1])).toBe(expected);
});

it('sums the terms', () => {
  expect(String(calculateFibonacciSequence(20).sum)).toBe('17710');
});
