import { createRange } from '@/lib/createRange';

import { ELEMENT_CATEGORIES, ELEMENTS } from './elements';

describe('ELEMENTS', () => {
  it('lists the atomic numbers 1 to 118 in order', () => {
    expect(ELEMENTS.map(({ number }) => number)).toEqual(createRange(118, 1));
  });

  it('uses exactly the declared categories', () => {
    expect(new Set(ELEMENTS.map(({ category }) => category))).toEqual(new Set(ELEMENT_CATEGORIES));
  });
});
