import * as v from 'valibot';

import bundledRates from '@/assets/data/bundledRates.json';

import { rateSetSchema } from './rateSet';

export const BUNDLED_RATE_SET = v.parse(rateSetSchema, bundledRates);
