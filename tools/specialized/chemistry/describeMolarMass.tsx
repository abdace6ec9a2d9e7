import type { ToolResult } from '@/components/results/toolResult';
import { TableCard } from '@/components/table/TableCard';
import { describeIsotopeMass } from '@/lib/chemistry/describeElement';
import { describeLikelyTypos } from '@/lib/chemistry/describeLikelyTypos';
import { formatAtomCount, formatFormula } from '@/lib/chemistry/formatFormula';
import type { ElementShare, MolarMass } from '@/lib/chemistry/molarMass';
import type { Formula } from '@/lib/chemistry/parseFormula';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

/** The most decimals that an atomic weight has, so a step shows its product without rounding. */
export const STEP_DECIMALS = 9;

export type Substance = Formula & MolarMass;

function listNotes(formula: Formula): string[] {
  const { atoms, hasCharge } = formula;
  const isotopeNotes = atoms
    .filter(({ element }) => !element.hasStandardAtomicWeight)
    .map(({ element }) => describeIsotopeMass(element));
  const chargeNotes = hasCharge ? ['The charge is left out: electrons weigh almost nothing.'] : [];
  return [...describeLikelyTypos(formula), ...chargeNotes, ...isotopeNotes];
}

function formatShareRow(share: ElementShare, formatter: NumberFormatter): string[] {
  return [
    `${share.element.name} (${share.element.symbol})`,
    formatAtomCount(share.count, formatter),
    formatter.formatFixed(share.massPercent, 2),
  ];
}

function formatShareStep(
  { element, count, gramsPerMole }: ElementShare,
  formatter: NumberFormatter,
) {
  const product = `${formatAtomCount(count, formatter)} × ${formatter.formatExact(element.mass)}`;
  return `${element.symbol}: ${product} = ${formatter.formatNumber(gramsPerMole, STEP_DECIMALS)}`;
}

/** The result of the first mode, which the conversion modes extend. */
export function describeMolarMass(substance: Substance, formatter: NumberFormatter) {
  const { gramsPerMole, decimals, shares, totalAtomCount } = substance;
  return {
    primary: {
      label: 'Molar mass',
      value: formatter.formatFixed(gramsPerMole, decimals),
      unit: 'g/mol',
    },
    caption: formatFormula(substance, formatter),
    tiles: [
      { label: 'Elements', value: formatter.formatInteger(shares.length) },
      { label: 'Atoms', value: formatAtomCount(totalAtomCount, formatter) },
    ],
    notes: listNotes(substance),
    content: (
      <TableCard
        title="Composition"
        columns={['Element', 'Atoms', 'Mass %']}
        rowCount={shares.length}
        formatRow={(rowIndex, rowFormatter) => formatShareRow(shares[rowIndex], rowFormatter)}
      />
    ),
    formula: 'Molar mass = sum of (atoms × atomic weight)',
    steps: [
      ...shares.map((share) => formatShareStep(share, formatter)),
      `Molar mass = ${formatter.formatNumber(gramsPerMole, STEP_DECIMALS)} g/mol`,
    ],
    explanation:
      'The molar mass has as many decimals as its least precise atomic weight, at most four. The weights are the standard atomic weights of IUPAC CIAAW.',
  } satisfies ToolResult;
}
