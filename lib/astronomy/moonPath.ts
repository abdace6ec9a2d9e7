export type MoonAppearance = {
  illuminatedFraction: number;
  isWaxing: boolean;
  hemisphere: 'northern' | 'southern';
};

/**
 * Returns the SVG path of the illuminated part of a disc centered on the origin: down along the
 * limb, then up along the terminator, which is half an ellipse.
 */
export function buildMoonPath(
  { illuminatedFraction, isWaxing, hemisphere }: MoonAppearance,
  radius: number,
): string {
  const isRightIlluminated = isWaxing === (hemisphere === 'northern');
  const isGibbous = illuminatedFraction > 0.5;
  const terminatorRadius = radius * Math.abs(2 * illuminatedFraction - 1);
  const limbSweepFlag = isRightIlluminated ? 1 : 0;
  const terminatorSweepFlag = isGibbous ? limbSweepFlag : 1 - limbSweepFlag;
  return [
    `M 0 ${-radius}`,
    `A ${radius} ${radius} 0 0 ${limbSweepFlag} 0 ${radius}`,
    `A ${terminatorRadius} ${radius} 0 0 ${terminatorSweepFlag} 0 ${-radius}`,
  ].join(' ');
}
