import { BandScale } from '@/components/charts/BandScale';
import type { ToolResult } from '@/components/results/toolResult';
import type { AccentName } from '@/lib/catalog/tool';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import type { PasswordPolicy } from '@/lib/password/characterSets';
import { calculatePasswordStrength, STRENGTH_BANDS } from '@/lib/password/passwordStrength';

import { PasswordText } from './PasswordText';

const BAND_ACCENTS: AccentName[] = ['rose', 'amber', 'blue', 'green'];
const SCALE_END_BITS = 150;
const SCALE_BOUNDARIES = [...STRENGTH_BANDS.map(({ minBits }) => minBits), SCALE_END_BITS];
const SCALE_BANDS = STRENGTH_BANDS.map(({ name }, index) => ({
  label: name,
  accent: BAND_ACCENTS[index],
}));

export function buildPasswordResult(
  password: string,
  policy: PasswordPolicy,
  { formatFixed, formatSignificant }: NumberFormatter,
): ToolResult {
  const { alphabetSize, passwordCount, entropyBits, bandName } = calculatePasswordStrength(policy);
  const bitsText = `${formatFixed(entropyBits, 1)} bits`;
  const strengthText = `${bandName}, ${bitsText}`;
  const countText = formatSignificant(passwordCount, 4);

  return {
    primary: { label: 'Password', value: password },
    primaryContent: <PasswordText password={password} />,
    caption: strengthText,
    content: (
      <BandScale
        title="Strength in bits"
        summary={strengthText}
        bands={SCALE_BANDS}
        boundaries={SCALE_BOUNDARIES}
        value={entropyBits}
      />
    ),
    formula: 'Strength = log₂(possible passwords)',
    steps: [
      `${policy.length} characters out of ${alphabetSize}, with every chosen set present, give about ${countText} passwords`,
      `log₂(${countText}) ≈ ${bitsText}`,
    ],
    explanation:
      "The password comes from your device's secure random source, and every possible one is equally likely. It is never saved, so copy it before you leave.",
  };
}
