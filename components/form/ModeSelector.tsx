import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { ChipPicker } from '@/components/ChipPicker';
import { ChipRow } from '@/components/ChipRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { SavedInputs } from '@/hooks/useToolInputs';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { PresetChips } from './PresetChips';
import type { ToolMode } from './toolMode';

/** The most options, and characters in all their labels, that fit one row at 360 dp. */
const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_CHARACTERS = 32;
const MAX_CHIP_COUNT_WITHOUT_LIST = 5;

type ModeSelectorProps = {
  modes: readonly ToolMode[];
  selectedModeId: string;
  onSave: (values: SavedInputs) => void;
};

/** Segments when all the modes fit one row. Otherwise chips, which wrap on a tablet and scroll on a phone. */
export const ModeSelector = memo(function ModeSelector({
  modes,
  selectedModeId,
  onSave,
}: ModeSelectorProps) {
  const { fontScale } = useWindowDimensions();
  const { isWide, isShort } = useWindowLayout();
  const labels = modes.map(({ label }) => label);
  const fitsOneRow =
    labels.length <= MAX_SEGMENT_COUNT &&
    labels.join('').length * fontScale <= MAX_SEGMENT_CHARACTERS;
  const selection = {
    label: 'Mode',
    options: modes.map(({ id, label }) => ({ value: id, label })),
    value: selectedModeId,
    onChange: (modeId: string) => onSave({ modeId }),
  };

  if (fitsOneRow) return <SegmentedControl {...selection} />;
  if (isWide && !isShort) return <PresetChips {...selection} isStretched={false} />;
  if (modes.length <= MAX_CHIP_COUNT_WITHOUT_LIST) return <ChipRow {...selection} />;
  return <ChipPicker {...selection} listLabel="All modes" />;
});
