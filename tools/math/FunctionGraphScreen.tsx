import { FieldGrid } from '@/components/form/FieldGrid';
import { InputCard } from '@/components/form/InputCard';
import { FIELD_ERROR_MESSAGE, parseFields } from '@/components/form/parseFields';
import { MethodCard } from '@/components/results/MethodCard';
import { ResultBar } from '@/components/results/ResultBar';
import { getItemDescription, type ResultItem } from '@/components/results/toolResult';
import { ToolLayout } from '@/components/tool/ToolLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { formatZeros } from '@/lib/graph/formatGraphText';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { GraphCard } from './graph/GraphCard';
import { GRAPH_FIELDS, TABLE_FIELDS } from './graph/graphFields';
import { useGraph } from './graph/useGraph';
import { ValueTable } from './graph/ValueTable';
import { ZerosPanel } from './graph/ZerosPanel';

/** The distance from the top of the graph to the zeros below it. */
const ZEROS_OFFSET = 340;

const RESULT_LABEL = 'Zeros in view';
const FORMULA = 'Curve: y = f(x)\nZero: an x where f(x) = 0';
const EXPLANATION =
  'Drag sideways or with two fingers to move the graph, pinch to zoom, and hold to trace. ' +
  'Zeros are rounded; zoom in to separate close ones. A dash means that there is no value.';

function summarizeZeros(items: ResultItem[]): string {
  if (items.length === 0) return FIELD_ERROR_MESSAGE;
  return items.length === 1 ? items[0].value : items.map(getItemDescription).join('\n');
}

export default function FunctionGraphScreen({ tool }: ToolScreenProps) {
  const { savedInputs, saveInputs, resetInputs } = useToolInputs(tool.id);
  const { functions, plots, viewport, setViewport, resetViewport } = useGraph(savedInputs);
  const displayFormatter = useNumberFormatter();
  const copyText = useCopyText();

  const listZeros = (formatter: NumberFormatter) =>
    plots.map(({ label, zeros }) => ({ label, value: formatZeros(zeros, viewport, formatter) }));
  const zeroItems = listZeros(displayFormatter);
  const summary = { label: RESULT_LABEL, value: summarizeZeros(zeroItems) };
  const fieldsState = parseFields(GRAPH_FIELDS, savedInputs, displayFormatter);
  useAnnouncement(Object.values(fieldsState.fieldErrors).join('. ') || getItemDescription(summary));

  function resetTool() {
    resetInputs(Object.keys({ ...GRAPH_FIELDS, ...TABLE_FIELDS }));
    resetViewport();
  }

  return (
    <ToolLayout
      primaryValueOffset={ZEROS_OFFSET}
      resultPanel={
        <>
          <GraphCard
            plots={plots}
            viewport={viewport}
            onViewportChange={setViewport}
            onViewportReset={resetViewport}
          />
          <ZerosPanel
            title={RESULT_LABEL}
            items={zeroItems}
            message={FIELD_ERROR_MESSAGE}
            onCopy={() => copyText((formatter) => summarizeZeros(listZeros(formatter)))}
          />
        </>
      }
      resultBar={<ResultBar item={summary} />}
      inputs={
        <InputCard onReset={resetTool}>
          <FieldGrid
            fields={GRAPH_FIELDS}
            state={fieldsState}
            savedInputs={savedInputs}
            onSave={saveInputs}
          />
        </InputCard>
      }
      details={<ValueTable functions={functions} savedInputs={savedInputs} onSave={saveInputs} />}
      method={<MethodCard formula={FORMULA} explanation={EXPLANATION} />}
    />
  );
}
