import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { LazyToolScreen } from '@/components/tool/LazyToolScreen';
import { findTool } from '@/tools/registry';

export { ToolErrorScreen as ErrorBoundary } from '@/components/tool/ToolErrorScreen';

export default function ToolRoute() {
  const { toolId } = useLocalSearchParams<{ toolId: string }>();
  const tool = findTool(toolId);
  return tool ? <LazyToolScreen key={tool.id} tool={tool} /> : <NotFoundScreen />;
}
