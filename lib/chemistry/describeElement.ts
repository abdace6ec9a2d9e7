import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatSuperscript } from '@/lib/text/mathNotation';
import { TEMPERATURE } from '@/lib/units/quantities/temperature';
import { getUnit } from '@/lib/units/unit';

import type { ChemicalElement } from './elements';

const ABRIDGED_MASS_DIGITS = 5;
const CELSIUS = getUnit(TEMPERATURE, 'celsius');

/** As on a printed table: an abridged atomic weight, or an isotope's mass number in brackets. */
export function formatAbridgedMass(
  { mass, massDecimals, hasStandardAtomicWeight }: ChemicalElement,
  { formatFixed }: NumberFormatter,
): string {
  if (!hasStandardAtomicWeight) return `[${formatFixed(mass, 0)}]`;
  const integerDigitCount = String(Math.trunc(mass)).length;
  return formatFixed(mass, Math.min(massDecimals, ABRIDGED_MASS_DIGITS - integerDigitCount));
}

function formatTemperature(kelvins: number, { formatExact, formatFixed }: NumberFormatter): string {
  const value = new Decimal(kelvins);
  const celsiusText = formatFixed(CELSIUS.convertFromBase(value), value.decimalPlaces());
  return `${formatExact(value)} K (${celsiusText} °C)`;
}

function formatConfiguration(configuration: string): string {
  return configuration.replace(
    /(\d[spdf])(\d+)/g,
    (_, subshell: string, electronCount: string) =>
      subshell + formatSuperscript(Number(electronCount)),
  );
}

/** Returns the known properties of `element` as labelled texts. */
export function describeElement(element: ChemicalElement, formatter: NumberFormatter) {
  const { formatExact, formatFixed } = formatter;
  const { group, electronegativity, densityGramsPerCm3: density } = element;
  const { meltingPointKelvin: meltingPoint, boilingPointKelvin: boilingPoint } = element;
  const massLabel = element.hasStandardAtomicWeight ? 'Atomic mass' : 'Isotope mass';
  const isSublimating = meltingPoint && boilingPoint && boilingPoint < meltingPoint;

  const entries = [
    ['Atomic number', formatExact(element.number)],
    [massLabel, `${formatFixed(element.mass, element.massDecimals)} u`],
    ['Group', group && formatExact(group)],
    ['Period', formatExact(element.period)],
    ['Category', element.category],
    ['Electron configuration', formatConfiguration(element.electronConfiguration)],
    ['Electronegativity (Pauling)', electronegativity && formatExact(electronegativity)],
    ['Standard state', element.standardState],
    ['Melting point', meltingPoint && formatTemperature(meltingPoint, formatter)],
    [
      isSublimating ? 'Sublimation point' : 'Boiling point',
      boilingPoint && formatTemperature(boilingPoint, formatter),
    ],
    ['Density', density && `${formatExact(density)} g/cm³`],
  ] as const;
  return entries.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function describeIsotopeMass({ name, mass }: ChemicalElement): string {
  const isotopeName = `${name.toLowerCase()}-${Math.round(mass)}`;
  return `${name} has no standard atomic weight. The mass is that of the isotope ${isotopeName}.`;
}
