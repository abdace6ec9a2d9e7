import { ChipRow } from '@/components/ChipRow';
import type { SelectionProps } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';

/** The most options, and characters in all their labels, that fit one row at 360 dp. */
const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_CHARACTERS = 32;

/** Segments when all the modes fit one row, and scrolling chips otherwise. */
export function ModeSelector<Value extends string>(
  selection: Omit<SelectionProps<Value>, 'label'>,
) {
  const labels = selection.options.map(({ label }) => label);
  const fitsOneRow =
    labels.length <= MAX_SEGMENT_COUNT && labels.join('').length <= MAX_SEGMENT_CHARACTERS;
  const Control = fitsOneRow ? SegmentedControl : ChipRow;
  return <Control {...selection} label="Mode" />;
}
