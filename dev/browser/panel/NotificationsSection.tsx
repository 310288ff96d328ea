import type { SectionProps } from './controls';

export function NotificationsSection(_props: SectionProps) {
  return null;
}
