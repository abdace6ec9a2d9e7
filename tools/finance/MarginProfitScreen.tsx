import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { breakEvenMode } from './pricing/breakEvenMode';
import { marginMode } from './pricing/marginMode';

const modes = [marginMode, breakEvenMode];

export default function MarginProfitScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
