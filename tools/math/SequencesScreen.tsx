import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { arithmeticMode } from './sequences/arithmeticMode';
import { fibonacciMode } from './sequences/fibonacciMode';
import { geometricMode } from './sequences/geometricMode';

const modes = [arithmeticMode, geometricMode, fibonacciMode];

export default function SequencesScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
