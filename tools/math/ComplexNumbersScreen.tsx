import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { binaryModes } from './complex/binaryModes';
import { powerMode } from './complex/powerMode';
import { rootsMode } from './complex/rootsMode';
import { conjugateMode, convertMode } from './complex/unaryModes';

const modes = [...binaryModes, powerMode, rootsMode, conjugateMode, convertMode];

export default function ComplexNumbersScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
