import { Notice } from '@/components/Notice';
import { MethodCard } from '@/components/results/MethodCard';
import { ResultBar } from '@/components/results/ResultBar';
import { ResultDetails } from '@/components/results/ResultDetails';
import { ResultPanel } from '@/components/results/ResultPanel';
import { getItemDescription, type CopyItem } from '@/components/results/toolResult';
import { ToolLayout } from '@/components/tool/ToolLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { Tool } from '@/lib/catalog/tool';

import type { Fields } from './field';
import { FieldGrid } from './FieldGrid';
import { InputCard } from './InputCard';
import { ModeSelector } from './ModeSelector';
import { FIELD_ERROR_MESSAGE } from './parseFields';
import { createMode, type FormDefinition, type ToolMode } from './toolMode';

type ToolFormProps<FormFields extends Fields> = {
  tool: Tool;
  /** Stays on screen at every scroll position, and when the input is invalid. */
  disclaimer?: string;
} & (FormDefinition<FormFields> | { modes: readonly ToolMode[] });

/** A tool with a live result, built from one field set or from several modes. */
export function ToolForm<FormFields extends Fields>(props: ToolFormProps<FormFields>) {
  const { savedInputs, saveInputs, resetInputs } = useToolInputs(props.tool.id);
  const formatter = useNumberFormatter();
  const copyText = useCopyText();

  const modes =
    'modes' in props
      ? props.modes
      : [createMode({ ...props, id: 'default', label: props.tool.name })];
  const mode = modes.find(({ id }) => id === savedInputs.modeId) ?? modes[0];
  const evaluation = mode.evaluate(savedInputs, formatter);
  const { result, fieldErrors, formError } = evaluation;
  const errorText = formError ?? Object.values(fieldErrors).join('. ');
  useAnnouncement(result ? getItemDescription(result.primary) : errorText);

  const copyItem: CopyItem = (selectItem) =>
    copyText((clipboardFormatter) => {
      const clipboardResult = mode.evaluate(savedInputs, clipboardFormatter).result;
      const item = clipboardResult && selectItem(clipboardResult);
      return item?.copyText ?? item?.value ?? '';
    });

  const message = formError ?? FIELD_ERROR_MESSAGE;
  return (
    <ToolLayout
      header={
        modes.length > 1 && (
          <ModeSelector modes={modes} selectedModeId={mode.id} onSave={saveInputs} />
        )
      }
      resultPanel={<ResultPanel result={result} message={message} onCopy={copyItem} />}
      resultBar={<ResultBar item={result?.primary ?? { label: 'No result', value: message }} />}
      inputs={
        <InputCard heading={mode.heading} onReset={() => resetInputs(Object.keys(mode.fields))}>
          <FieldGrid
            fields={mode.fields}
            state={evaluation}
            savedInputs={savedInputs}
            onSave={saveInputs}
          />
        </InputCard>
      }
      banner={props.disclaimer !== undefined && <Notice text={props.disclaimer} />}
      details={result ? <ResultDetails result={result} onCopy={copyItem} /> : mode.fallbackContent}
      method={result && <MethodCard {...result} />}
    />
  );
}
