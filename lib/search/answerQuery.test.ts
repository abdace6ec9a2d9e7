import fc from 'fast-check';

import { INGREDIENTS } from '@/lib/cooking/ingredients';
import { BUNDLED_RATE_SET } from '@/lib/currency/bundledRateSet';
import { CURRENCIES } from '@/lib/currency/currencies';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';
import { ALL_QUANTITIES } from '@/lib/units/allQuantities';
import { getUnit } from '@/lib/units/unit';

import { answerQuery } from './answerQuery';
import type { AnswerOptions } from './searchAnswer';

const OPTIONS: AnswerOptions = {
  formatter: createDisplayFormatter({ decimals: 4, numberFormat: 'dot' }),
  dateOrder: 'dmy',
  rateSet: {
    base: 'USD',
    capturedAt: '2026-09-29',
    origin: 'downloaded',
    rates: { USD: 1, EUR: 0.8, GBP: 0.5, CAD: 1.25, JPY: 150, INR: 80, XAU: 0.00025, ZAR: 20 },
  },
};

function getAnswerText(query: string, options = OPTIONS): string | undefined {
  const answer = answerQuery(query, options);
  if (answer?.kind !== 'conversion') return answer?.message;
  return `${answer.sourceText} = ${answer.resultText}`;
}

describe('phrasing', () => {
  it.each([
    '12 ft to m',
    '12ft to m',
    '12ft m',
    '  12  FT  TO  M ',
    '12 feet in metres',
    '12 ft. to m.',
    '12ft=m',
    '12 ft -> m',
    '12 ft = ? m',
    '12’ to m',
    'Convert 12 feet into meters?',
    'what’s 12 ft in m',
    'how much is 12 ft in m',
    'how many meters in 12 feet',
    'how many meters are there in 12 feet?',
    'how many m is 12 ft',
    '12 feet is how many meters',
    'meters in 12 feet',
    '12 ft to m converter',
  ])('reads "%s" as 12 ft to m', (query) => {
    expect(getAnswerText(query)).toBe('12 ft = 3.6576 m');
  });

  it.each(['miles to feet', 'a mile in feet', 'feet in a mile', 'how many feet in one mile'])(
    'answers "%s" for 1 mile',
    (query) => {
      expect(getAnswerText(query)).toBe('1 mi = 5,280 ft');
    },
  );

  it.each([
    '',
    'a',
    'bar',
    '12',
    '12 ft',
    '12 ft to',
    '70 f in',
    'time zones',
    'sales tax',
    'week day',
    'miles per hour',
    'miles per gallon',
    'calories per day',
    'decimal to hex',
    'days to christmas',
    '12abc to m',
    'constructor to length',
    '2-3 cups to ml',
    '1/2-3/4 cup to ml',
    'half a 750 ml to oz',
    '1 h 30 s',
    '5 ft - 3 in to cm',
    '5 lb * 2 to kg',
    '100k miles',
    '5K usd',
    '$5m to eur',
    '1 unit to usd',
    '5000 mWh to Wh',
    '5 meV to eV',
    '5 Mg to kg',
  ])('has no answer for "%s"', (query) => {
    expect(answerQuery(query, OPTIONS)).toBeUndefined();
  });
});

describe('numbers', () => {
  it.each([
    ['1,5 kg lb', '1.5 kg = 3.3069 lb'],
    ['1,500 m to km', '1,500 m = 1.5 km'],
    ['1 500 m to km', '1,500 m = 1.5 km'],
    ["1'500 m to km", '1,500 m = 1.5 km'],
    ['1.5e3 m to km', '1,500 m = 1.5 km'],
    ['.5 km to m', '0.5 km = 500 m'],
    ['３ km to m', '3 km = 3,000 m'],
    ['3/4 in to mm', '0.75 in = 19.05 mm'],
    ['1 1/2 cups to ml', '1.5 US cup = 354.8824 mL'],
    ['1-1/2 cups to ml', '1.5 US cup = 354.8824 mL'],
    ['5k miles to km', '5,000 mi = 8,046.72 km'],
    ['5k to miles', '5 km = 3.1069 mi'],
    ['½ cup ml', '0.5 US cup = 118.2941 mL'],
    ['half a cup to ml', '0.5 US cup = 118.2941 mL'],
    ['how many tbsp in a 1/4 cup', '0.25 US cup = 4 US tbsp'],
    ['how many liters in a 750 ml', '750 mL = 0.75 L'],
    ['how many miles is a 5k', '5 km = 3.1069 mi'],
    ['-40 c f', '−40 °C = −40 °F'],
  ])('answers "%s" with %s', (query, expected) => {
    expect(getAnswerText(query)).toBe(expected);
  });

  it.each([
    ['1.500 m to km', '1.500 m = 1,5 km'],
    ['1,500 km to m', '1,5 km = 1.500 m'],
  ])('answers "%s" with %s in the comma format', (query, expected) => {
    const formatter = createDisplayFormatter({ decimals: 4, numberFormat: 'comma' });
    expect(getAnswerText(query, { ...OPTIONS, formatter })).toBe(expected);
  });
});

describe('units', () => {
  it.each([
    ['12 in to cm', '12 in = 30.48 cm'],
    ['12 in in cm', '12 in = 30.48 cm'],
    ['5 cm in in', '5 cm = 1.9685 in'],
    ['5 in cm', '5 in = 12.7 cm'],
    ['70f in c', '70 °F = 21.1111 °C'],
    ['70°F to °C', '70 °F = 21.1111 °C'],
    ['70℉ to ℃', '70 °F = 21.1111 °C'],
    ['70 degrees f to c', '70 °F = 21.1111 °C'],
    ['5 ft 9 in to cm', '5 ft 9 in = 175.26 cm'],
    ['5\'9" in cm', '5 ft 9 in = 175.26 cm'],
    ['5’9” cm', '5 ft 9 in = 175.26 cm'],
    ['5\'-9" to cm', '5 ft 9 in = 175.26 cm'],
    ['5 foot 9 in cm', '5 ft 9 in = 175.26 cm'],
    ['11 st 4 lbs to lbs', '11 st 4 lb = 158 lb'],
    ["30°15' to degrees", '30° 15′ 0″ = 30.25°'],
    ['12.5 deg to dms', '12.5° = 12° 30′ 0″'],
    ['1 h 30 min to s', '1 h 30 min 0 s = 5,400 s'],
    ['100 min to hours and minutes', '100 min = 1 h 40 min 0 s'],
    ['180 cm to ft in', '180 cm = 5 ft 10.8661 in'],
    ['180 cm in feet and inches', '180 cm = 5 ft 10.8661 in'],
    ['20 oz to lbs and oz', '20 oz = 1 lb 4 oz'],
    ['60 mph = km/h', '60 mph = 96.5606 km/h'],
    ['36 km per hour to m/sec', '36 km/h = 10 m/s'],
    ['1 sq ft to m2', '1 ft² = 0.0929 m²'],
    ['m^2 to square cm', '1 m² = 10,000 cm²'],
    ['30 mpg to l/100km', '30 US mpg = 7.8405 L/100 km'],
    ['1 oz to ml', '1 US fl oz = 29.5735 mL'],
    ['2 cups to ml', '2 US cup = 473.1765 mL'],
    ['5 KG TO LB', '5 kg = 11.0231 lb'],
    ['1 oz to g', '1 oz = 28.3495 g'],
    ['10 pounds to kg', '10 lb = 4.5359 kg'],
    ['10 kg to newtons', '10 kgf = 98.0665 N'],
    ['5 kgs to lbs', '5 kg = 11.0231 lb'],
    ['2 minutes to seconds', '2 min = 120 s'],
    ['1 MB to Mb', '1 MB = 8 Mbit'],
    ['8 Mb to MB', '8 Mbit = 1 MB'],
    ['1 MW to mW', '1 MW = 1,000,000,000 mW'],
    ['5000 kw to mw', '5,000 kW = 5 MW'],
    ['500 mw to w', '500 mW = 0.5 W'],
    ['5 Mw to w', '5 MW = 5,000,000 W'],
    ['gb to mb', '1 GB = 1,000 MB'],
    ['mb to kb', '1 MB = 1,000 kB'],
    ['100 mbps to mb/s', '100 Mbit/s = 12.5 MB/s'],
  ])('answers "%s" with %s', (query, expected) => {
    expect(getAnswerText(query)).toBe(expected);
  });

  it.each([
    ['2000 kj to calories', 'For food calories, type kcal.'],
    ['100 gr to oz', 'For grams, type g.'],
    ['100 nm to km', 'For nautical miles, type nmi.'],
  ])('names the other reading of "%s"', (query, expected) => {
    expect(answerQuery(query, OPTIONS)).toMatchObject({ note: expected });
  });

  describe.each(ALL_QUANTITIES)('$id', (quantity) => {
    const otherName = getUnit(quantity, quantity.example.toUnitId).name;
    const spellings = quantity.units.flatMap(({ name, symbol }) => [
      [name, name],
      [symbol, name],
    ]);

    it.each(spellings)('reads "%s" as %s on both sides', (spelling, name) => {
      const queries = [`2 ${spelling} to ${otherName}`, `2 ${otherName} to ${spelling}`];
      expect(queries.map((query) => answerQuery(query, OPTIONS))).toMatchObject([
        { title: `${name} to ${otherName}` },
        { title: `${otherName} to ${name}` },
      ]);
    });
  });
});

describe('currencies', () => {
  it.each([
    ['100 usd to eur', '100 USD = 80.00 EUR'],
    ['$100 to eur', '100 USD = 80.00 EUR'],
    ['USD 100 in EUR', '100 USD = 80.00 EUR'],
    ['100 dollars to euros', '100 USD = 80.00 EUR'],
    ['100€ in $', '100 EUR = 125.00 USD'],
    ['$100 cad to usd', '100 CAD = 80.00 USD'],
    ['Rs.400 to usd', '400 INR = 5.00 USD'],
    ['$.50 to eur', '0.5 USD = 0.40 EUR'],
    ['5k usd to eur', '5,000 USD = 4,000.00 EUR'],
    ['$1.5K to eur', '1,500 USD = 1,200.00 EUR'],
    ['R100 to usd', '100 ZAR = 5.00 USD'],
    ['gold to usd', '1 XAU = 4,000.00 USD'],
    ['10 pounds to usd', '10 GBP = 20.00 USD'],
    ['₹1,60,000 to yen', '160,000 INR = 300,000 JPY'],
  ])('answers "%s" with %s', (query, expected) => {
    expect(getAnswerText(query)).toBe(expected);
  });

  it('states the date of the rates', () => {
    expect(answerQuery('usd to eur', OPTIONS)).toMatchObject({
      note: 'Rates from 29 Sep 2026',
    });
  });

  it.each(CURRENCIES)('reads $code by its code and by its name', ({ code, name }) => {
    const actual = answerQuery(`2 ${code} to ${name}`, { ...OPTIONS, rateSet: BUNDLED_RATE_SET });
    expect(actual).toMatchObject({ title: `${name} to ${name}` });
  });
});

describe('ingredients', () => {
  it.each([
    ['2 cups flour to g', '2 US cup = 250 g'],
    ['2 cups of bread flour in grams', '2 US cup = 274 g'],
    ['how many grams in a cup of sugar?', '1 US cup = 200 g'],
    ['110 g to cups brown sugar', '110 g = 0.5 US cup'],
    ['8 oz flour to g', '8 oz = 226.7962 g'],
    ['1 cup flour to oz', '1 US cup = 4.4092 oz'],
    ['1 cup milk to ml', '1 US cup = 236.5882 mL'],
    ['1 T sugar to g', '1 US tbsp = 12.5 g'],
    ['3t sugar to g', '3 US tsp = 12.5 g'],
    ['2 cups to g', '2 US cup = ? g'],
    ['1 gal to g', '1 US gal = ? g'],
  ])('answers "%s" with %s', (query, expected) => {
    expect(getAnswerText(query)).toBe(expected);
  });

  it.each(INGREDIENTS)('reads $name by its name', ({ id, name }) => {
    const actual = answerQuery(`1 cup ${name} to g`, OPTIONS);
    expect(actual).toMatchObject({ toolInputs: { ingredientId: id } });
  });
});

describe('impossible conversions', () => {
  it.each([
    ['-300 c to f', 'That is below absolute zero'],
    ['0 mpg to l/100km', 'Fuel economy must be more than 0'],
    ['5 kg to m', "Can't convert weight (kg) to length (m)"],
    ['5 usd to km', "Can't convert money (USD) to length (km)"],
    ['5L to usd', "Can't convert volume (L) to money (USD)"],
    ['1 pound of rice to usd', "Can't convert weight (lb) to money (USD)"],
    ['-$5 to eur', 'Enter an amount of 0 or more'],
    ['5 usd to chf', 'No rate for CHF. Refresh rates or choose another currency.'],
    ['5 krone to usd', 'Several currencies have that name. Use a code: DKK, NOK'],
    ['1.2.3 kg to lb', 'This is not a number'],
    ['1e200 kg to lb', 'This number is too large. The limit is 1E100.'],
  ])('answers "%s" with "%s"', (query, expected) => {
    expect(getAnswerText(query)).toBe(expected);
  });
});

it('throws for no query', () => {
  const symbols = ALL_QUANTITIES.flatMap(({ units }) => units.map(({ symbol }) => symbol));
  const numberText = fc.oneof(
    fc.double().map(String),
    fc.constantFrom('', '0', '1/0', '½', '$5', "5'9", '1e100', '1e99999', 'how many'),
  );
  const unitText = fc.oneof(
    fc.constantFrom(...symbols),
    fc.constantFrom('cups', 'g', 'lb oz', 'ft in', 'm', 'usd', 'kr', '€', 'cup flour', 'mpg'),
    fc.string({ unit: 'binary' }),
  );
  const words = fc.tuple(numberText, unitText, fc.constantFrom('', 'to', 'in', '='), unitText);
  fc.assert(
    fc.property(words, (queryWords) => {
      expect(() => answerQuery(queryWords.join(' '), OPTIONS)).not.toThrow();
    }),
    { seed: 1, numRuns: 3000 },
  );
});
