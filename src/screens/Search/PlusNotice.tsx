import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasPlus } from '../../hooks/useEntitlement';
import { spacing } from '../../libs/theme/layout';

/** Identical for every query, so that it reveals nothing about locked offers. */
export function PlusNotice() {
  const navigation = useAppNavigation();
  if (useHasPlus()) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        title="Search more with Plus"
        message="Every offer, and your saved products."
        onPress={() => navigation.navigate('Paywall')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md },
});
