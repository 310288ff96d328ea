import { Icon } from './Icon';

interface Props {
  direction?: 'forward' | 'up' | 'down';
}

/** Marks a row that opens a screen, or that expands and collapses. */
export function Chevron({ direction = 'forward' }: Props) {
  return <Icon name={`chevron-${direction}`} size={18} color="secondaryText" />;
}
