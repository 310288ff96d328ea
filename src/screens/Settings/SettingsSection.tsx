import type { ReactNode } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: Props) {
  return (
    <Column>
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}
