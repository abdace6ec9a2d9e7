import { Catalog } from '@/components/catalog/Catalog';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TOOLS } from '@/tools/registry';

export default function ToolsRoute() {
  return (
    <ScreenLayout title="Tools">
      <Catalog tools={TOOLS} />
    </ScreenLayout>
  );
}
