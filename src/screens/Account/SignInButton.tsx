import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { useConnectAccount } from '../../hooks/useSync';
import { failureTexts } from '../../libs/sync/statusText';

/** Opens the retailer's sign-in page, and shows why the last attempt failed. */
export function SignInButton({ label }: { label: string }) {
  const { mutate, data: outcome, isPending } = useConnectAccount();
  return (
    <Column gap="md" aria-live="polite">
      {outcome === 'offline' && (
        <Banner icon="cloud-offline-outline" {...failureTexts.offline} />
      )}
      {outcome === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          title="Couldn't sign in"
          message="Try again, or import your receipts as files."
        />
      )}
      <Button label={label} isBusy={isPending} onPress={mutate} />
    </Column>
  );
}
