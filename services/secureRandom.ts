import { getRandomValues } from 'expo-crypto';

import type { RandomSource } from '@/lib/password/randomSource';

// Not `getRandomBytes`, which can fall back to `Math.random` in development.
export const secureRandomSource: RandomSource = { getRandomValues };
