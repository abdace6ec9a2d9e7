import { Notice } from '@/components/Notice';

import { MethodCard } from './MethodCard';
import type { CopyItem, ToolResult } from './toolResult';
import { ValueList } from './ValueList';

/** The blocks of a result that follow the inputs. */
export function ResultDetails({ result, onCopy }: { result: ToolResult; onCopy: CopyItem }) {
  const { notes = [], details = [], content, formula, steps, explanation } = result;
  return (
    <>
      {notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
      {details.length > 0 && (
        <ValueList
          pressHint="Copies the value"
          items={details}
          onPressItem={(index) => onCopy((copied) => copied.details?.[index])}
        />
      )}
      {content}
      <MethodCard formula={formula} steps={steps} explanation={explanation} />
    </>
  );
}
