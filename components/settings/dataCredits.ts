/** The sources of the figures that the app bundles. */
export const DATA_CREDITS = [
  { subject: 'Units', source: 'NIST Special Publication 811' },
  { subject: 'BMI bands', source: 'World Health Organization' },
];
