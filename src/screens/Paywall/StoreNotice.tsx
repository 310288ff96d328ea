import { Banner } from '../../components/Banner';
import type { useStoreAction } from '../../hooks/useBilling';

interface Props {
  action: ReturnType<typeof useStoreAction>;
}

/** The result of the last Subscribe or Restore. A cancelled purchase shows nothing. */
export function StoreNotice({ action }: Props) {
  if (action.isError) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={
          action.variables === 'purchase'
            ? "The store couldn't complete the purchase"
            : "The store couldn't restore purchases"
        }
        message="Your current plan is unchanged. Try again."
      />
    );
  }
  if (action.data === 'pending') {
    return (
      <Banner
        icon="time-outline"
        title="Waiting for approval"
        message="Plus opens as soon as the store confirms the payment."
      />
    );
  }
  if (action.data === 'nothingToRestore') {
    return (
      <Banner
        tone="neutral"
        icon="information-circle-outline"
        title="Nothing to restore"
        message="This store account has no Plus subscription."
      />
    );
  }
  return null;
}
