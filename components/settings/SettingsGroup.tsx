import { Children, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';

type SettingsGroupProps = { title: string; children: ReactNode };

export function SettingsGroup({ title, children }: SettingsGroupProps) {
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
