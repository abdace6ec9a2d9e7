import { Notice } from '@/components/Notice';

import type { CopyItem, ToolResult } from './toolResult';
import { ValueList } from './ValueList';

/** The notes, details, charts and tables of a result. */
export function ResultDetails({ result, onCopy }: { result: ToolResult; onCopy: CopyItem }) {
  const { notes = [], details = [], content } = result;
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
    </>
  );
}
