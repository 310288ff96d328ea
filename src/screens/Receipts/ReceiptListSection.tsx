import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { NoReceiptsState } from '../../components/NoReceiptsState';
import { QueryView } from '../../components/QueryView';
import { useToastStore } from '../../hooks/toastStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReceiptGroups } from '../../hooks/useArchive';
import { floatingShadow, spacing } from '../../libs/theme/layout';
import { ReceiptGroupList } from './ReceiptGroupList';

function FloatingImportButton() {
  const navigation = useAppNavigation();
  const hasToast = useToastStore(state => state.toast !== null);
  return (
    <Button
      icon="add"
      label="Import"
      onPress={() => navigation.navigate('Import')}
      style={[styles.floatingButton, hasToast && styles.aboveToast]}
    />
  );
}

export function ReceiptListSection() {
  const { query, toggleGroup, loadMore } = useReceiptGroups();

  return (
    <QueryView query={query}>
      {({ groups }) =>
        groups.length === 0 ? (
          <NoReceiptsState
            icon="archive-outline"
            message="Receipts that you import stay on this phone for good, grouped by warehouse."
          />
        ) : (
          <>
            <ReceiptGroupList
              groups={groups}
              onToggleGroup={toggleGroup}
              onEndReached={loadMore}
            />
            <FloatingImportButton />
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
