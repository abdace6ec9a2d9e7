import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { primeFactorsMode } from './integers/primeFactorsMode';
import { primeRangeMode } from './integers/primeRangeMode';

const modes = [primeFactorsMode, primeRangeMode];

export default function PrimesScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
