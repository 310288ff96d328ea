import type { SectionProps } from './controls';

export function CatalogSection(_props: SectionProps) {
  return null;
}
