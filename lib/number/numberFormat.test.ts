import fc from 'fast-check';

import { convertSeparators } from './numberFormat';

describe('convertSeparators', () => {
  it('leaves text unchanged in the dot format', () => {
    expect(convertSeparators('1,234.5', 'dot')).toBe('1,234.5');
  });

  it('swaps every dot and comma in the comma format', () => {
    expect(convertSeparators('1,234,567.8', 'comma')).toBe('1.234.567,8');
  });

  it('is its own inverse', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(convertSeparators(convertSeparators(text, 'comma'), 'comma')).toBe(text);
      }),
      { seed: 1 },
    );
  });
});
