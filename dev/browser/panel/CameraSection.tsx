import type { SectionProps } from './controls';

export function CameraSection(_props: SectionProps) {
  return null;
}
