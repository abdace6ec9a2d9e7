import { InputError } from '@/lib/InputError';

import { findZoneGroup } from './cities';

type SupportedZone = {
  /** The name that the device accepts. */
  name: string;
  /** Writes the date and the 24-hour time as numeric parts. */
  format: Intl.DateTimeFormat;
};

/** Constructing an Intl.DateTimeFormat is slow on Hermes. */
const zoneCache = new Map<string, SupportedZone>();

/** Returns null when the device rejects `timeZone`. The type of that error differs by platform. */
function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch {
    return null;
  }
}

function findSupportedZone(zoneName: string): SupportedZone {
  const aliases = findZoneGroup(zoneName)?.group ?? [];
  for (const name of [zoneName, ...aliases]) {
    const format = createZoneFormat(name);
    if (format) return { name, format };
  }
  throw new InputError(`This device does not know the time zone ${zoneName}. Choose another city.`);
}

/** Falls back to an alias, because some devices reject Europe/Kyiv and accept Europe/Kiev. */
export function getSupportedZone(zoneName: string): SupportedZone {
  const zone = zoneCache.get(zoneName) ?? findSupportedZone(zoneName);
  zoneCache.set(zoneName, zone);
  return zone;
}
