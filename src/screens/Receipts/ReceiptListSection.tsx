import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { useToastStore } from '../../hooks/toastStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReceiptGroups } from '../../hooks/useArchive';
import { floatingShadow, spacing } from '../../libs/theme/layout';
import { ReceiptGroupList } from './ReceiptGroupList';

function FloatingImportButton({ onPress }: { onPress(): void }) {
  const hasToast = useToastStore(state => state.toast !== null);
  return (
    <Button
      icon="add"
      label="Import"
      onPress={onPress}
      style={[styles.floatingButton, hasToast && styles.aboveToast]}
    />
  );
}

export function ReceiptListSection() {
  const navigation = useAppNavigation();
  const { query, toggleGroup, loadMore } = useReceiptGroups();
  const openImport = () => navigation.navigate('Import');

  return (
    <QueryView query={query}>
      {({ groups }) =>
        groups.length === 0 ? (
          <EmptyState
            icon="receipt-outline"
            title="Your archive is empty"
            message="Receipts that you import stay on this phone for good, grouped by warehouse."
          >
            <Button label="Import receipt" onPress={openImport} />
            <Button
              variant="outlined"
              label="Connect account"
              onPress={() => navigation.navigate('Account')}
            />
          </EmptyState>
        ) : (
          <>
            <ReceiptGroupList
              groups={groups}
              onToggleGroup={toggleGroup}
              onEndReached={loadMore}
            />
            <FloatingImportButton onPress={openImport} />
          </>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    boxShadow: floatingShadow,
  },
  aboveToast: { bottom: 3 * spacing.xxl },
});
