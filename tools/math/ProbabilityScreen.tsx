import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { binomialMode, poissonMode } from './probability/discreteModes';
import { inverseNormalMode } from './probability/inverseNormalMode';
import { normalMode } from './probability/normalMode';

const modes = [normalMode, binomialMode, poissonMode, inverseNormalMode];

export default function ProbabilityScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
