export type Material = 'copper' | 'aluminum';

/** A column of the ampacity table, in °C. */
export type TemperatureRating = '60' | '75' | '90';

export type Wire = {
  name: string;
  /** NEC chapter 9, table 8. */
  circularMils: number;
  /** NEC Table 310.16, in amperes. */
  ampacities: Record<TemperatureRating, number>;
  /** NEC chapter 9, table 8: direct current, stranded, at 75 °C. */
  ohmsPerKilofoot: string;
  /** The largest overcurrent protection that NEC 240.4(D) allows, in amperes. */
  smallConductorLimit?: number;
};

function defineWire(
  name: string,
  circularMils: number,
  [ampacity60, ampacity75, ampacity90]: [number, number, number],
  ohmsPerKilofoot: string,
  smallConductorLimit?: number,
): Wire {
  const ampacities = { 60: ampacity60, 75: ampacity75, 90: ampacity90 };
  return { name, circularMils, ampacities, ohmsPerKilofoot, smallConductorLimit };
}

/** In ascending order of area. */
export const WIRES: Record<Material, readonly Wire[]> = {
  copper: [
    defineWire('14 AWG', 4110, [15, 20, 25], '3.14', 15),
    defineWire('12 AWG', 6530, [20, 25, 30], '1.98', 20),
    defineWire('10 AWG', 10380, [30, 35, 40], '1.24', 30),
    defineWire('8 AWG', 16510, [40, 50, 55], '0.778'),
    defineWire('6 AWG', 26240, [55, 65, 75], '0.491'),
    defineWire('4 AWG', 41740, [70, 85, 95], '0.308'),
    defineWire('3 AWG', 52620, [85, 100, 115], '0.245'),
    defineWire('2 AWG', 66360, [95, 115, 130], '0.194'),
    defineWire('1 AWG', 83690, [110, 130, 145], '0.154'),
    defineWire('1/0 AWG', 105600, [125, 150, 170], '0.122'),
    defineWire('2/0 AWG', 133100, [145, 175, 195], '0.0967'),
    defineWire('3/0 AWG', 167800, [165, 200, 225], '0.0766'),
    defineWire('4/0 AWG', 211600, [195, 230, 260], '0.0608'),
    defineWire('250 kcmil', 250000, [215, 255, 290], '0.0515'),
    defineWire('300 kcmil', 300000, [240, 285, 320], '0.0429'),
    defineWire('350 kcmil', 350000, [260, 310, 350], '0.0367'),
    defineWire('400 kcmil', 400000, [280, 335, 380], '0.0321'),
    defineWire('500 kcmil', 500000, [320, 380, 430], '0.0258'),
  ],
  aluminum: [
    defineWire('12 AWG', 6530, [15, 20, 25], '3.25', 15),
    defineWire('10 AWG', 10380, [25, 30, 35], '2.04', 25),
    defineWire('8 AWG', 16510, [35, 40, 45], '1.28'),
    defineWire('6 AWG', 26240, [40, 50, 55], '0.808'),
    defineWire('4 AWG', 41740, [55, 65, 75], '0.508'),
    defineWire('3 AWG', 52620, [65, 75, 85], '0.403'),
    defineWire('2 AWG', 66360, [75, 90, 100], '0.319'),
    defineWire('1 AWG', 83690, [85, 100, 115], '0.253'),
    defineWire('1/0 AWG', 105600, [100, 120, 135], '0.201'),
    defineWire('2/0 AWG', 133100, [115, 135, 150], '0.159'),
    defineWire('3/0 AWG', 167800, [130, 155, 175], '0.126'),
    defineWire('4/0 AWG', 211600, [150, 180, 205], '0.100'),
    defineWire('250 kcmil', 250000, [170, 205, 230], '0.0847'),
    defineWire('300 kcmil', 300000, [195, 230, 260], '0.0707'),
    defineWire('350 kcmil', 350000, [210, 250, 280], '0.0605'),
    defineWire('400 kcmil', 400000, [225, 270, 305], '0.0529'),
    defineWire('500 kcmil', 500000, [260, 310, 350], '0.0424'),
  ],
};

/** The nominal areas of IEC 60228 that span WIRES, in mm². */
export const METRIC_SIZES = [2.5, 4, 6, 10, 16, 25, 35, 50, 70, 95, 120, 150, 185, 240, 300];
