import { StyleSheet } from 'react-native';
import { IconHeading } from '../../components/IconHeading';
import { InfoRow } from '../../components/InfoRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { INDEPENDENCE_DISCLAIMER } from '../../libs/disclaimers';
import { spacing } from '../../libs/theme/layout';

export function ConnectView() {
  return (
    <ScrollContent>
      <Column gap="xl" justify="center" style={styles.introduction}>
        <IconHeading
          icon="link-outline"
          title="Bring in your receipts"
          message="Sign in once, and Haulbook fetches the receipts in your retailer account."
        />
        <Column gap="lg">
          <InfoRow
            icon="receipt-outline"
            title="Only your receipts"
            message="Warehouse and gas receipts from up to three years back. Never your member number or card details."
          />
          <InfoRow
            icon="phone-portrait-outline"
            title="Stays on your phone"
            message="They go straight from the retailer to this phone, and are never uploaded to us."
          />
          <InfoRow
            icon="key-outline"
            title="We never see your password"
            message="You sign in on the retailer's own page, and can disconnect at any time."
          />
        </Column>
      </Column>
      <Text variant="caption" align="center">
        {INDEPENDENCE_DISCLAIMER}
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
