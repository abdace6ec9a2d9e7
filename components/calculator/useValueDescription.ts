import { useCallback, useEffect, useMemo, useState } from 'react';

import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { AngleUnit } from '@/lib/expression/angleUnit';
import { describeValue, type ValueDescription } from '@/lib/expression/editor/describeValue';

type Description = ValueDescription | null;

/** `runSlice` identifies the expression, angle unit and formatter that `description` is for. */
type DeferredResult = { runSlice: () => unknown; description: Description };

/** A preview that outlasts one time slice is null until later slices, between inputs, finish it. */
export function useValueDescription(expression: string, angleUnit: AngleUnit): Description {
  const formatter = useNumberFormatter();
  const runSlice = useCallback(
    () => describeValue(expression, angleUnit, formatter),
    [expression, angleUnit, formatter],
  );
  const firstResult = useMemo(() => runSlice(), [runSlice]);
  const [deferredResult, setDeferredResult] = useState<DeferredResult | null>(null);

  useEffect(() => {
    if (firstResult !== 'pending') return;
    let timer: ReturnType<typeof setTimeout>;
    function runNextSlice() {
      const description = runSlice();
      if (description === 'pending') timer = setTimeout(runNextSlice);
      else setDeferredResult({ runSlice, description });
    }
    timer = setTimeout(runNextSlice);
    return () => clearTimeout(timer);
  }, [firstResult, runSlice]);

  if (firstResult !== 'pending') return firstResult;
  return deferredResult?.runSlice === runSlice ? deferredResult.description : null;
}
