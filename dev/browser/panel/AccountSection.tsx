import type { SectionProps } from './controls';

export function AccountSection(_props: SectionProps) {
  return null;
}
