import { ACCELERATION } from './quantities/acceleration';
import { ANGLE } from './quantities/angle';
import { AREA } from './quantities/area';
import { CAPACITANCE } from './quantities/capacitance';
import { CHARGE } from './quantities/charge';
import { CURRENT } from './quantities/current';
import { DATA_RATE } from './quantities/dataRate';
import { DATA_STORAGE } from './quantities/dataStorage';
import { DENSITY } from './quantities/density';
import { ENERGY } from './quantities/energy';
import { FLOW_RATE } from './quantities/flowRate';
import { FORCE } from './quantities/force';
import { FREQUENCY } from './quantities/frequency';
import { FUEL_ECONOMY } from './quantities/fuelEconomy';
import { ILLUMINANCE } from './quantities/illuminance';
import { INDUCTANCE } from './quantities/inductance';
import { LENGTH } from './quantities/length';
import { MAGNETIC_FIELD } from './quantities/magneticField';
import { MASS } from './quantities/mass';
import { POWER } from './quantities/power';
import { PRESSURE } from './quantities/pressure';
import { RADIATION_DOSE } from './quantities/radiationDose';
import { RESISTANCE } from './quantities/resistance';
import { SPEED } from './quantities/speed';
import { TEMPERATURE } from './quantities/temperature';
import { TIME } from './quantities/time';
import { TORQUE } from './quantities/torque';
import { VISCOSITY } from './quantities/viscosity';
import { VOLTAGE } from './quantities/voltage';
import { VOLUME } from './quantities/volume';
import type { Quantity } from './unit';

/** Every quantity, the everyday ones first. */
export const ALL_QUANTITIES: readonly Quantity[] = [
  LENGTH,
  MASS,
  TEMPERATURE,
  AREA,
  VOLUME,
  SPEED,
  PRESSURE,
  ENERGY,
  POWER,
  FUEL_ECONOMY,
  FREQUENCY,
  DENSITY,
  FLOW_RATE,
  DATA_RATE,
  VOLTAGE,
  CURRENT,
  RESISTANCE,
  CAPACITANCE,
  INDUCTANCE,
  CHARGE,
  MAGNETIC_FIELD,
  ILLUMINANCE,
  VISCOSITY,
  RADIATION_DOSE,
  DATA_STORAGE,
  TIME,
  FORCE,
  TORQUE,
  ANGLE,
  ACCELERATION,
];
