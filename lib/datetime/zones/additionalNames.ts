/**
 * Well-known cities by zone, beyond the four largest that @vvo/tzdb lists.
 * A name here replaces that package's spelling of the same city.
 */
export const ADDITIONAL_CITY_NAMES: Partial<Record<string, string[]>> = {
  'America/Chicago': ['Austin', 'Minneapolis', 'Nashville', 'New Orleans'],
  'America/Denver': ['Salt Lake City'],
  'America/Los_Angeles': ['Las Vegas', 'Seattle'],
  'America/New_York': ['Atlanta', 'Boston', 'Miami', 'New York', 'Orlando', 'Washington DC'],
  'America/Sao_Paulo': ['Brasília'],
  'Asia/Karachi': ['Islamabad'],
  'Asia/Kolkata': ['Ahmedabad', 'Bangalore', 'Chennai', 'New Delhi', 'Pune'],
  'Asia/Tokyo': ['Kyoto'],
  'Europe/Berlin': ['Cologne', 'Frankfurt', 'Stuttgart'],
  'Europe/London': ['Belfast', 'Cardiff', 'Edinburgh', 'Manchester'],
  'Europe/Rome': ['Florence', 'Venice'],
};
