import Color from 'color';

import { PALETTES } from '@/constants/theme';

import { CATEGORY_COLORS } from './categoryColors';

/** The CIE76 color difference. A value of 2.3 is just noticeable. */
function calculateDeltaE(firstColor: string, secondColor: string): number {
  const [firstLab, secondLab] = [firstColor, secondColor].map((hex) => Color(hex).lab().array());
  return Math.hypot(...firstLab.map((component, index) => component - secondLab[index]));
}

describe.each(['light', 'dark'] as const)('the %s fills', (colorScheme) => {
  const fills = Object.values(CATEGORY_COLORS).map((colors) => colors[colorScheme]);

  it.each(fills)('gives text on %s a contrast of 4.5', (fill) => {
    expect(Color(fill).contrast(Color(PALETTES[colorScheme].text))).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps a color difference of 20 between any two categories', () => {
    const differences = fills.flatMap((fill, index) =>
      fills.slice(index + 1).map((otherFill) => calculateDeltaE(fill, otherFill)),
    );
    expect(Math.min(...differences)).toBeGreaterThanOrEqual(20);
  });
});
