import { Decimal } from '@/lib/number/decimal';

import { createBinomial, createPoisson } from './discreteDistributions';
import { sampleMasses } from './sampleMasses';

it('returns every count of a small distribution', () => {
  const { samples } = sampleMasses(createBinomial(2, new Decimal(0.5)));
  expect(samples.map(({ mass }) => mass)).toEqual([0.25, 0.5, 0.25]);
});

it('returns one count when success is certain', () => {
  expect(sampleMasses(createBinomial(5, new Decimal(1))).samples).toEqual([{ count: 5, mass: 1 }]);
});

it('limits a wide distribution to 60 counts', () => {
  expect(sampleMasses(createPoisson(new Decimal(1e6))).samples).toHaveLength(60);
});
