import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { comparisonMode } from './mortgage/comparisonMode';
import { paymentMode } from './mortgage/paymentMode';

const modes = [paymentMode, comparisonMode];

export default function MortgageScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
