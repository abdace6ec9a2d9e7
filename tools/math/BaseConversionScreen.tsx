import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { bitwiseMode } from './integers/bitwiseMode';
import { convertBaseMode } from './integers/convertBaseMode';
import { twosComplementMode } from './integers/twosComplementMode';

const modes = [convertBaseMode, bitwiseMode, twosComplementMode];

export default function BaseConversionScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
