import { ValueList } from '@/components/results/ValueList';
import { SectionHeading } from '@/components/SectionHeading';

type EquivalentListProps = {
  title: string;
  equivalents: readonly { id: string; name: string; text: string }[];
  targetId: string;
  onSelectTarget: (id: string) => void;
};

/** One amount in several units. A tap on a row makes its unit the target. */
export function EquivalentList({
  title,
  equivalents,
  targetId,
  onSelectTarget,
}: EquivalentListProps) {
  return (
    <>
      <SectionHeading title={title} />
      <ValueList
        items={equivalents.map(({ name, text }) => ({ label: name, value: text }))}
        highlightedIndex={equivalents.findIndex(({ id }) => id === targetId)}
        pressHint="Makes it the target of the conversion"
        onPressItem={(index) => onSelectTarget(equivalents[index].id)}
      />
    </>
  );
}
