import { useDeferredValue, useMemo, useState } from 'react';

import type { LegendItem } from '@/components/charts/Legend';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { SavedInputs } from '@/hooks/useToolInputs';
import type { Point } from '@/lib/charts/createAxis';
import { hasVariableAngle } from '@/lib/graph/expressionTree';
import { findZeros, type Zero } from '@/lib/graph/findZeros';
import { createGraphFunction, type GraphFunction } from '@/lib/graph/graphFunction';
import { sampleFunction } from '@/lib/graph/sampleFunction';
import { DEFAULT_VIEWPORT, DEGREE_VIEWPORT, getBounds, type Viewport } from '@/lib/graph/viewport';
import { catchInputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { FUNCTION_ACCENTS, FUNCTION_FIELD_NAMES, GRAPH_FIELDS } from './graphFields';

export type LabeledFunction = GraphFunction & LegendItem;

export type Plot = LabeledFunction & { samples: Point[]; zeros: Zero[] };

/** An x axis in degrees has another scale, so it keeps a viewport of its own. */
const INITIAL_VIEWPORTS = { unitless: DEFAULT_VIEWPORT, degrees: DEGREE_VIEWPORT };

/** Each field is parsed separately, so that an error in one function does not hide the others. */
function parseFunctions(savedInputs: SavedInputs, formatter: NumberFormatter) {
  const angleUnit = GRAPH_FIELDS.angleUnit.parse(savedInputs.angleUnit, formatter);
  return FUNCTION_FIELD_NAMES.flatMap((name) => {
    const { label, parse } = GRAPH_FIELDS[name];
    const tree = catchInputError(() => parse(savedInputs[name], formatter)).value;
    if (!tree) return [];
    return {
      ...createGraphFunction(tree, angleUnit),
      label,
      accent: FUNCTION_ACCENTS[name],
      takesDegrees: angleUnit === 'deg' && hasVariableAngle(tree),
    };
  });
}

function createPlot(labeledFunction: LabeledFunction, viewport: Viewport): Plot {
  const { minX, maxX } = getBounds(viewport);
  const samples = sampleFunction(labeledFunction.evaluateFloat, minX, maxX);
  return { ...labeledFunction, samples, zeros: findZeros(labeledFunction, samples, minX, maxX) };
}

/** The valid functions of `savedInputs`, the viewport, and each function sampled in it. */
export function useGraph(savedInputs: SavedInputs) {
  const formatter = useNumberFormatter();
  // Deferred, so that sampling does not delay the typed character.
  const deferredInputs = useDeferredValue(savedInputs);
  const functions = useMemo(
    () => parseFunctions(deferredInputs, formatter),
    [deferredInputs, formatter],
  );

  const [viewports, setViewports] = useState(INITIAL_VIEWPORTS);
  const axisUnit = functions.some(({ takesDegrees }) => takesDegrees) ? 'degrees' : 'unitless';
  const viewport = viewports[axisUnit];
  const plots = useMemo(
    () => functions.map((item) => createPlot(item, viewport)),
    [functions, viewport],
  );

  return {
    functions,
    plots,
    viewport,
    setViewport: (nextViewport: Viewport) =>
      setViewports({ ...viewports, [axisUnit]: nextViewport }),
    resetViewport: () => setViewports(INITIAL_VIEWPORTS),
  };
}
