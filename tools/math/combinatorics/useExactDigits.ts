import { useEffect, useState } from 'react';

import {
  createPartialProduct,
  getProductDigits,
  getProductProgress,
  multiplyNextSlice,
} from '@/lib/combinatorics/product';
import type { Factorization } from '@/lib/integers/factorization';

/** Progress is quantized, because each new value restarts the animation of a progress bar. */
const PROGRESS_STEP_COUNT = 10;

/**
 * Multiplies `initialFactorization` out, one slice per timer so that input is handled in between.
 * `digits` is null until it finishes. Unmounting cancels the calculation.
 */
export function useExactDigits(initialFactorization: Factorization) {
  const [product, setProduct] = useState(() =>
    multiplyNextSlice(createPartialProduct(initialFactorization)),
  );
  const digits = getProductDigits(product);

  useEffect(() => {
    if (digits !== null) return;
    const timerId = setTimeout(() => setProduct(multiplyNextSlice(product)));
    return () => clearTimeout(timerId);
  }, [product, digits]);

  const progressStep = Math.ceil(getProductProgress(product) * PROGRESS_STEP_COUNT);
  return { digits, progress: progressStep / PROGRESS_STEP_COUNT };
}
