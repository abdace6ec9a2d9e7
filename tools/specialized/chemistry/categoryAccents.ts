import type { AccentName } from '@/lib/catalog/tool';
import type { ElementCategory } from '@/lib/chemistry/elements';

/** Categories that are adjacent in the table have dissimilar hues. */
export const CATEGORY_ACCENTS: Record<ElementCategory, AccentName> = {
  'Alkali metal': 'orange',
  'Alkaline earth metal': 'teal',
  'Transition metal': 'blue',
  'Post-transition metal': 'amber',
  Metalloid: 'fuchsia',
  Nonmetal: 'green',
  Halogen: 'rose',
  'Noble gas': 'indigo',
  Lanthanide: 'violet',
  Actinide: 'cyan',
};
