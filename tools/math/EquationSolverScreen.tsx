import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { polynomialModes } from './equations/polynomialModes';
import { systemModes } from './equations/systemModes';

const modes = [...polynomialModes, ...systemModes];

export default function EquationSolverScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
