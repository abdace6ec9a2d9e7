import type Fraction from 'fraction.js';

import { makeOptional } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createFractionField } from '@/components/form/fields/fractionField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import {
  calculateScaleFactor,
  createRatio,
  RATIO_TERM_NAMES,
  scaleRatio,
  simplifyRatio,
  splitTotal,
  type Ratio,
} from '@/lib/arithmetic/ratio';
import {
  describeFactorStep,
  describeScaleStep,
  describeSimplifySteps,
  describeSplitSteps,
  formatRatio,
  formatRoundedRatio,
} from '@/lib/arithmetic/ratioSteps';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatAsDecimal, formatDecimalOrFraction } from '@/lib/rational/formatFraction';

const termFields = {
  A: createFractionField({ label: 'A', initialValue: '1920', min: 0, width: 'third' }),
  B: createFractionField({ label: 'B', initialValue: '1080', min: 0, width: 'third' }),
  C: makeOptional(createFractionField({ label: 'C', min: 0, width: 'third' })),
};

/** Returns `ratio` scaled so that `unitTerm` is 1, or no item when that term is 0. */
function buildUnitRatioItems(
  label: string,
  ratio: Ratio,
  unitTerm: Fraction,
  formatter: NumberFormatter,
) {
  if (unitTerm.equals(0)) return [];
  return [{ label, value: formatRoundedRatio(scaleRatio(ratio, unitTerm.inverse()), formatter) }];
}

const simplifyMode = createMode({
  id: 'simplify',
  label: 'Simplify',
  fields: termFields,
  buildResult(terms, formatter) {
    const ratio = createRatio(terms);
    return {
      primary: {
        label: 'Simplest form',
        value: formatRatio(simplifyRatio(ratio).simplestRatio, formatter),
      },
      details: [
        ...buildUnitRatioItems('With A as 1', ratio, terms.A, formatter),
        ...buildUnitRatioItems('With B as 1', ratio, terms.B, formatter),
      ],
      formula: 'Simplest term = term ÷ GCD',
      steps: describeSimplifySteps(ratio, formatter),
    };
  },
});

const splitMode = createMode({
  id: 'split',
  label: 'Split a total',
  fields: {
    ...termFields,
    total: createFractionField({ label: 'Total', initialValue: '600', min: 0 }),
  },
  buildResult({ total, ...terms }, formatter) {
    const ratio = createRatio(terms);
    const { shares } = splitTotal(ratio, total);
    return {
      primary: { label: 'Shares', value: formatRoundedRatio(shares, formatter) },
      tiles: shares.map((share, index) => ({
        label: `Share of ${RATIO_TERM_NAMES[index]}`,
        value: formatAsDecimal(share, formatter),
      })),
      formula: 'Share = total ÷ sum of the terms × term',
      steps: describeSplitSteps(ratio, total, formatter),
    };
  },
});

const scaleMode = createMode({
  id: 'scale',
  label: 'Scale',
  fields: {
    ...termFields,
    scaleTarget: createChoiceField({
      label: 'Known value',
      options: [
        ...RATIO_TERM_NAMES.map((name) => ({ value: name, label: `New ${name}` })),
        { value: 'factor', label: 'Factor' },
      ],
    }),
    scaleValue: createFractionField({ label: 'Value', initialValue: '1280', greaterThan: 0 }),
  },
  buildResult({ scaleTarget, scaleValue, ...terms }, formatter) {
    const ratio = createRatio(terms);
    const isFactorKnown = scaleTarget === 'factor';
    const factor = isFactorKnown
      ? scaleValue
      : calculateScaleFactor(ratio, scaleTarget, scaleValue);
    return {
      primary: {
        label: 'Scaled ratio',
        value: formatRoundedRatio(scaleRatio(ratio, factor), formatter),
      },
      caption: `Scale factor ${formatDecimalOrFraction(factor, formatter)}`,
      formula: 'New term = term × scale factor',
      steps: [
        ...(isFactorKnown ? [] : [describeFactorStep(scaleValue, factor, formatter)]),
        describeScaleStep(ratio, factor, formatter),
      ],
    };
  },
});

const modes = [simplifyMode, splitMode, scaleMode];

export default function RatioScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
