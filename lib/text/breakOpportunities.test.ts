import { allowBreaksInExpression } from './breakOpportunities';

it.each([
  ['12+34', '12+34'],
  ['1,234,567,890×2E−3+5', '1,234,567,890×|2E−3+|5'],
  ['1,234,567,890,123.5', '1,|234,|567,|890,|123.|5'],
])('lets %s wrap in a line of 15 characters as %s', (text, expected) => {
  expect(allowBreaksInExpression(text, 15).replaceAll('\u200B', '|')).toBe(expected);
});
