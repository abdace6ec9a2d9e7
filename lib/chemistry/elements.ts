import elements from '@/assets/data/elements.json';

export const ELEMENT_CATEGORIES = [
  'Alkali metal',
  'Alkaline earth metal',
  'Transition metal',
  'Post-transition metal',
  'Metalloid',
  'Nonmetal',
  'Halogen',
  'Noble gas',
  'Lanthanide',
  'Actinide',
] as const;

export type ElementCategory = (typeof ELEMENT_CATEGORIES)[number];

export type ChemicalElement = {
  number: number;
  symbol: string;
  name: string;
  /** The standard atomic weight or, for an element that has none, the mass of one isotope. */
  mass: number;
  /** The decimals to which `mass` is published, trailing zeros included. */
  massDecimals: number;
  hasStandardAtomicWeight: boolean;
  /** Null for the lanthanides and actinides. */
  group: number | null;
  period: number;
  category: ElementCategory;
  electronConfiguration: string;
  electronegativity: number | null;
  standardState: string;
  meltingPointKelvin: number | null;
  boilingPointKelvin: number | null;
  densityGramsPerCm3: number | null;
};

/** Ordered by atomic number. The cast narrows `category`, which a JSON import types as string. */
export const ELEMENTS = elements as readonly ChemicalElement[];

const ELEMENTS_BY_SYMBOL = new Map(ELEMENTS.map((element) => [element.symbol, element]));

export function findElement(symbol: string): ChemicalElement | undefined {
  return ELEMENTS_BY_SYMBOL.get(symbol);
}

export function findElementIgnoringCase(symbol: string): ChemicalElement | undefined {
  return findElement(symbol.charAt(0).toUpperCase() + symbol.slice(1).toLowerCase());
}
