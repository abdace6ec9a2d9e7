import { lruMemoize } from '@reduxjs/toolkit';

import { PickerSheet } from '@/components/PickerSheet';
import { listCityEntries, type City } from '@/lib/datetime/zones/cities';

export function getCityKey({ zoneName, name }: City): string {
  return `${zoneName} ${name}`;
}

/** Built when a sheet first opens, so that over a thousand cities do not delay the tool. */
const getCityOptions = lruMemoize(() =>
  listCityEntries().map((entry) => ({
    ...entry,
    value: getCityKey(entry.city),
    label: entry.city.name,
  })),
);

type CitySheetProps = {
  title: string;
  city?: City;
  onChange: (city: City) => void;
  onClose: () => void;
};

/** A time zone picker that is searched by city, country, zone name or abbreviation. */
export function CitySheet({ title, city, onChange, onClose }: CitySheetProps) {
  const options = getCityOptions();

  function selectCity(cityKey: string) {
    const option = options.find(({ value }) => value === cityKey);
    if (option) onChange(option.city);
  }

  return (
    <PickerSheet
      label={title}
      options={options}
      value={city && getCityKey(city)}
      onChange={selectCity}
      onClose={onClose}
    />
  );
}
