import { useState } from 'react';
import { useDisconnectAccount } from '../hooks/useSync';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

export function DisconnectRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnectAccount = useDisconnectAccount();
  const closeDialog = () => setIsConfirming(false);

  function confirmDisconnect() {
    closeDialog();
    disconnectAccount();
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        color="error"
        title="Disconnect account"
        subtitle="Your receipts stay on this phone"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Disconnect account?"
          message="Your sign-in is removed from this phone and syncing stops. Every receipt stays in your archive."
          onDismiss={closeDialog}
        >
          <Button label="Disconnect" onPress={confirmDisconnect} />
          <Button
            variant="outlined"
            label="Stay connected"
            onPress={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
