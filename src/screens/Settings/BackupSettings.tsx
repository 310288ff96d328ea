import { useState } from 'react';
import { Divider } from '../../components/Divider';
import { LeaveDemoDialog } from '../../components/LeaveDemoDialog';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useIsDemo } from '../../hooks/appStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExportBackup, useExportCsv } from '../../hooks/useExports';
import { useSettings } from '../../hooks/useSettings';
import { formatFullDate } from '../../libs/dateFormat';
import { toLocalDate } from '../../libs/dates';

export function BackupSettings() {
  const navigation = useAppNavigation();
  const isDemo = useIsDemo();
  const { lastBackupAt } = useSettings();
  const backupExport = useExportBackup();
  const csvExport = useExportCsv();
  const [isDemoDialogOpen, setIsDemoDialogOpen] = useState(false);

  function startExport(exportFile: () => void) {
    if (isDemo) {
      setIsDemoDialogOpen(true);
    } else if (!backupExport.isPending && !csvExport.isPending) {
      exportFile();
    }
  }

  return (
    <>
      <ListRow
        icon="share-outline"
        title="Export backup"
        subtitle={
          lastBackupAt === null
            ? 'No backup yet'
            : `Last backup ${formatFullDate(toLocalDate(lastBackupAt))}`
        }
        trailing={backupExport.isPending && <Spinner />}
        onPress={() => startExport(backupExport.mutate)}
      />
      <Divider />
      <ListRow
        icon="download-outline"
        title="Import backup"
        subtitle="Adds what this phone is missing"
        onPress={() => navigation.navigate('Import')}
      />
      <Divider />
      <ListRow
        icon="grid-outline"
        title="Export CSV"
        subtitle="Every receipt line, for a spreadsheet"
        trailing={csvExport.isPending && <Spinner />}
        onPress={() => startExport(csvExport.mutate)}
      />
      {isDemoDialogOpen && (
        <LeaveDemoDialog onDismiss={() => setIsDemoDialogOpen(false)} />
      )}
    </>
  );
}
