/** The sources of the figures that the app bundles. */
export const DATA_CREDITS = [
  { subject: 'Units', source: 'NIST Special Publication 811' },
  { subject: 'Exchange rates', source: 'Exchange API by Fawaz Ahmed (CC0)' },
  { subject: 'Currencies', source: 'ISO 4217 and Unicode CLDR 48 (Unicode License v3)' },
  {
    subject: 'Purchasing power',
    source: 'World Bank, International Comparison Program (CC BY 4.0)',
  },
  {
    subject: 'Ingredient weights',
    source: 'USDA National Nutrient Database, SR28',
  },
  { subject: 'BMI bands', source: 'World Health Organization' },
];
