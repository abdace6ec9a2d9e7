import { HeaderButton } from '@/components/HeaderButton';
import { useCopyText } from '@/hooks/useCopyText';

import { formatTableText, type Table } from './table';

export function CopyTableButton({ table }: { table: Table }) {
  const copyText = useCopyText();
  return (
    <HeaderButton
      icon="copy-outline"
      label="Copy table"
      onPress={() => copyText((formatter) => formatTableText(table, formatter))}
    />
  );
}
