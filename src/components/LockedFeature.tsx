import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FeatureList } from './FeatureList';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  features: readonly string[];
}

/** The body of a Plus screen as a free user sees it. */
export function LockedFeature({ features, ...emptyStateProps }: Props) {
  const navigation = useAppNavigation();
  return (
    <EmptyState {...emptyStateProps}>
      <FeatureList features={features} />
      <Button label="Upgrade" onPress={() => navigation.navigate('Paywall')} />
    </EmptyState>
  );
}
