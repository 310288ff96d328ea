import type { SectionProps } from './controls';

export function SampleFilesSection(_props: SectionProps) {
  return null;
}
