import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import {
  classifyStorageError,
  type StorageFailure,
} from '../../database/errors';
import { useDevice } from '../../hooks/useDevice';

const explanations: Record<StorageFailure, { title: string; message: string }> =
  {
    diskFull: {
      title: 'This phone is out of space',
      message:
        'Haulbook needs a little room to open your archive. Free up some storage, then try again. Nothing has been deleted.',
    },
    schemaTooNew: {
      title: 'Update Haulbook to continue',
      message:
        'Your archive was saved by a newer version of the app. It is unchanged and will open once you update.',
    },
    locked: {
      title: 'Your archive is open elsewhere',
      message:
        'Another Haulbook window is using it. Close that one, then try again.',
    },
    unknown: {
      title: "Couldn't open your archive",
      message:
        "Nothing has been changed or deleted. Restart your phone and try again. Don't uninstall Haulbook unless you have a backup: that would remove the archive.",
    },
  };

interface Props {
  error: unknown;
  onRetry(): void;
}

/** Replaces the whole app, outside navigation, when the database will not open. */
export function StorageErrorScreen({ error, onRetry }: Props) {
  const { splashScreen } = useDevice();
  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        isError
        icon="file-tray-full-outline"
        {...explanations[classifyStorageError(error)]}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
