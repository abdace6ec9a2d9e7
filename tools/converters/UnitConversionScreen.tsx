import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';

import { UnitConverter, type ConverterQuantity } from '@/components/converter/UnitConverter';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { findQuantity } from '@/lib/units/findQuantity';
import { AREA } from '@/lib/units/quantities/area';
import { CAPACITANCE } from '@/lib/units/quantities/capacitance';
import { CHARGE } from '@/lib/units/quantities/charge';
import { CURRENT } from '@/lib/units/quantities/current';
import { DATA_RATE } from '@/lib/units/quantities/dataRate';
import { DENSITY } from '@/lib/units/quantities/density';
import { ENERGY } from '@/lib/units/quantities/energy';
import { FLOW_RATE } from '@/lib/units/quantities/flowRate';
import { FREQUENCY } from '@/lib/units/quantities/frequency';
import { FUEL_ECONOMY } from '@/lib/units/quantities/fuelEconomy';
import { ILLUMINANCE } from '@/lib/units/quantities/illuminance';
import { INDUCTANCE } from '@/lib/units/quantities/inductance';
import { LENGTH } from '@/lib/units/quantities/length';
import { MAGNETIC_FIELD } from '@/lib/units/quantities/magneticField';
import { MASS } from '@/lib/units/quantities/mass';
import { POWER } from '@/lib/units/quantities/power';
import { PRESSURE } from '@/lib/units/quantities/pressure';
import { RADIATION_DOSE } from '@/lib/units/quantities/radiationDose';
import { RESISTANCE } from '@/lib/units/quantities/resistance';
import { SPEED } from '@/lib/units/quantities/speed';
import { TEMPERATURE } from '@/lib/units/quantities/temperature';
import { VISCOSITY } from '@/lib/units/quantities/viscosity';
import { VOLTAGE } from '@/lib/units/quantities/voltage';
import { VOLUME } from '@/lib/units/quantities/volume';
import { useAppDispatch } from '@/store/hooks';
import { saveToolValues } from '@/store/toolInputsSlice';

const QUANTITIES: readonly ConverterQuantity[] = [
  { ...LENGTH, icon: 'resize-outline' },
  { ...MASS, icon: 'scale-outline' },
  { ...TEMPERATURE, icon: 'thermometer-outline' },
  { ...AREA, icon: 'scan-outline' },
  { ...VOLUME, icon: 'cube-outline' },
  { ...SPEED, icon: 'speedometer-outline' },
  { ...PRESSURE, icon: 'contract-outline' },
  { ...ENERGY, icon: 'flame-outline' },
  { ...POWER, icon: 'flash-outline' },
  { ...FUEL_ECONOMY, icon: 'car-outline' },
  { ...DATA_RATE, icon: 'wifi-outline' },
  { ...FREQUENCY, icon: 'pulse-outline' },
  { ...DENSITY, icon: 'layers-outline' },
  { ...FLOW_RATE, icon: 'water-outline' },
  { ...VOLTAGE, icon: 'battery-charging-outline' },
  { ...CURRENT, icon: 'git-commit-outline' },
  { ...RESISTANCE, icon: 'analytics-outline' },
  { ...CAPACITANCE, icon: 'hardware-chip-outline' },
  { ...INDUCTANCE, icon: 'infinite-outline' },
  { ...CHARGE, icon: 'battery-half-outline' },
  { ...MAGNETIC_FIELD, icon: 'magnet-outline' },
  { ...ILLUMINANCE, icon: 'sunny-outline' },
  { ...VISCOSITY, icon: 'beaker-outline' },
  { ...RADIATION_DOSE, icon: 'nuclear-outline' },
];

/** The route parameter `query` is a catalog search, such as "Fahrenheit". It selects a quantity. */
export default function UnitConversionScreen({ tool }: ToolScreenProps) {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  const dispatch = useAppDispatch();

  useLayoutEffect(() => {
    const quantity = findQuantity(QUANTITIES, query);
    if (quantity) {
      dispatch(saveToolValues({ toolId: tool.id, values: { quantityId: quantity.id } }));
    }
  }, [dispatch, query, tool.id]);

  return <UnitConverter tool={tool} quantities={QUANTITIES} />;
}
