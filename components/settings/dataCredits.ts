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
  { subject: 'Shoe and ring sizes', source: 'Based on ISO/TS 19407, ISO 8653 and BS 6820' },
  { subject: 'BMI bands', source: 'World Health Organization' },
  { subject: 'Body fat', source: 'Hodgdon and Beckett, Naval Health Research Center (1984)' },
  { subject: 'Activity intensities', source: '2024 Adult Compendium of Physical Activities' },
  { subject: 'Reference water intake', source: 'European Food Safety Authority (2010)' },
  { subject: 'City names', source: 'GeoNames (CC BY 4.0), through @vvo/tzdb' },
  { subject: 'Elements', source: 'PubChem; atomic weights from IUPAC CIAAW' },
  { subject: 'Wire ampacity', source: 'NEC Table 310.16, from public transcriptions' },
  { subject: 'Astronomy', source: 'Astronomy Engine by Don Cross (MIT); radii from the IAU' },
];
