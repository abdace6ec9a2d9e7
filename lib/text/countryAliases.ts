/** Other names that people search a country by, keyed by its ISO 3166-1 alpha-2 code. */
export const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CV: ['Cape Verde'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales'],
  NL: ['Holland'],
  PS: ['Palestine'],
  TR: ['Turkey'],
  US: ['US', 'USA', 'America'],
};
