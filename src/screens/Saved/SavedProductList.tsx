import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Footnote } from '../../components/Footnote';
import { IconHeading } from '../../components/IconHeading';
import { createSection, List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { NotificationBanner } from '../../components/NotificationBanner';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { QUIET_HOURS_NOTICE } from '../../libs/alerts/deliveryTime';
import { spacing } from '../../libs/theme/layout';
import type { SavedList } from '../../types/saved';
import { SavedCard } from './SavedCard';
import { Suggestions } from './Suggestions';

export function SavedProductList({ list }: { list: SavedList }) {
  const navigation = useAppNavigation();
  const entries = [...list.onOffer, ...list.watching];
  const addAction = {
    label: 'Add product',
    onPress: () => navigation.navigate('AddProduct'),
  };

  return (
    <List
      data={[
        ...createSection('On offer now', list.onOffer),
        ...createSection('Watching', list.watching),
      ]}
      keyExtractor={item => (typeof item === 'string' ? item : item.itemNumber)}
      getItemType={item => typeof item}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <SectionHeader
            title={item}
            action={index === 0 ? addAction : undefined}
          />
        ) : (
          <SavedCard entry={item} />
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <NotificationBanner
            hasAlertsOn={entries.some(entry => entry.alertsOn)}
          />
        </View>
      }
      ListEmptyComponent={
        <Column gap="sm" align="center" style={styles.empty}>
          <IconHeading
            icon="heart-outline"
            title="Nothing saved yet"
            message="Tap the heart on any product to get an alert when it goes on offer."
          />
          <Button icon="add" {...addAction} />
        </Column>
      }
      ListFooterComponent={
        <Column gap="sm">
          <Suggestions savedEntries={entries} />
          <View>
            <Divider />
            <ListRow
              icon="time-outline"
              title="Alert history"
              onPress={() => navigation.navigate('AlertHistory')}
            />
            <Divider />
          </View>
          <Footnote>{QUIET_HOURS_NOTICE}</Footnote>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  empty: { padding: spacing.sm, paddingBottom: spacing.xl },
});
