import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import canonicalZoneNames from '@vvo/tzdb/time-zones-names.json';
import * as v from 'valibot';

import { COUNTRY_ALIASES } from '@/lib/text/countryAliases';
import { normalizeSearchText } from '@/lib/text/createSearch';

import { ADDITIONAL_CITY_NAMES } from './additionalNames';

/** A stored city is complete, so it stays valid when an update changes the list of cities. */
export const citySchema = v.object({ name: v.string(), zoneName: v.string() });

/** A display name with its IANA time zone. */
export type City = v.InferOutput<typeof citySchema>;

type CityEntry = { city: City; description: string; keywords: string[] };

/** The zones of one country that have the same rules today, with their former names. */
type ZoneGroup = (typeof zoneGroups)[number];

const UTC_ENTRY: CityEntry = {
  city: { name: 'UTC', zoneName: 'UTC' },
  description: 'Coordinated Universal Time',
  keywords: ['GMT', 'Zulu'],
};

const CANONICAL_ZONE_NAMES = new Set(canonicalZoneNames);

export function findZoneGroup(zoneName: string): ZoneGroup | undefined {
  return zoneGroups.find(({ group }) => group.includes(zoneName));
}

function getZoneCityName(zoneName: string): string {
  return zoneName.slice(zoneName.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Equal for "Sao Paulo" and "São Paulo", and for "New York" and "New York City". */
function getComparisonKey(cityName: string): string {
  return normalizeSearchText(cityName).replace(/ city$|\./g, '');
}

/** Lists the city of each zone in the group, then the group's other large cities. */
function listGroupCities({ name: mainZoneName, group, mainCities }: ZoneGroup): City[] {
  const cityNames = [...mainCities, ...(ADDITIONAL_CITY_NAMES[mainZoneName] ?? [])];
  const namesByKey = new Map(cityNames.map((name) => [getComparisonKey(name), name]));
  const zoneCities = group
    .filter((zoneName) => CANONICAL_ZONE_NAMES.has(zoneName))
    .map((zoneName) => {
      const asciiName = getZoneCityName(zoneName);
      return { name: namesByKey.get(getComparisonKey(asciiName)) ?? asciiName, zoneName };
    });
  const otherCities = [...namesByKey.values()]
    .filter((name) => zoneCities.every((city) => city.name !== name))
    .map((name) => ({ name, zoneName: mainZoneName }));
  return [...zoneCities, ...otherCities];
}

function listGroupEntries(zoneGroup: ZoneGroup): CityEntry[] {
  const { countryName, countryCode, alternativeName, abbreviation } = zoneGroup;
  const countryKeywords = COUNTRY_ALIASES[countryCode] ?? [];
  return listGroupCities(zoneGroup).map((city) => ({
    city,
    description: `${countryName} · ${alternativeName}`,
    keywords: [city.zoneName, abbreviation, zoneGroup.dstAbbreviation ?? '', ...countryKeywords],
  }));
}

/** Lists UTC, then all cities in alphabetical order. */
export function listCityEntries(): CityEntry[] {
  // localeCompare calls native code for each comparison on Hermes, which is too slow for this list.
  const sortedEntries = zoneGroups
    .flatMap(listGroupEntries)
    .map((entry) => ({ entry, sortKey: normalizeSearchText(entry.city.name) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
  return [UTC_ENTRY, ...sortedEntries];
}

/** Returns the city that represents a zone. `zoneName` may be a former name, such as Asia/Calcutta. */
export function getZoneCity(zoneName: string): City {
  if (/^(Etc\/)?(UTC|GMT)$/.test(zoneName)) return UTC_ENTRY.city;

  const zoneGroup = findZoneGroup(zoneName);
  const cities = zoneGroup ? listGroupCities(zoneGroup) : [];
  const canonicalName = CANONICAL_ZONE_NAMES.has(zoneName) ? zoneName : zoneGroup?.name;
  return cities.find((city) => city.zoneName === canonicalName) ?? { name: zoneName, zoneName };
}
