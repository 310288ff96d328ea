import { Header } from '../../components/Header';
import { InfoRow } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';

export function PrivacyScreen() {
  return (
    <Screen header={<Header title="Privacy" />}>
      <ScrollContent>
        <Text color="secondaryText">
          Haulbook has no servers, accounts, ads or analytics. We receive
          nothing about you.
        </Text>
        <Text role="heading" variant="title">
          What stays on this phone
        </Text>
        <InfoRow
          icon="receipt-outline"
          title="Your receipts"
          message="Receipts, saved products, searches and usage counts are read and kept here. Uninstalling Haulbook removes them."
        />
        <InfoRow
          icon="eye-off-outline"
          title="No member or card numbers"
          message="Member numbers, card digits and approval codes are left out before a receipt is stored."
        />
        <Text role="heading" variant="title">
          What goes online
        </Text>
        <InfoRow
          icon="pricetags-outline"
          title="The offer catalog"
          message="The whole catalog is downloaded, so the request says nothing about what you buy. Its server sees your internet address, as any website does."
        />
        <InfoRow
          icon="key-outline"
          title="Account sync, if you connect"
          message="You sign in on the retailer's own page. Haulbook never sees your password, and keeps the session in your phone's secure storage."
        />
        <InfoRow
          icon="card-outline"
          title="Plus, if you subscribe"
          message="Your app store handles the payment and tells the app whether Plus is active."
        />
        <Text role="heading" variant="title">
          Copies that you control
        </Text>
        <InfoRow
          icon="phone-portrait-outline"
          title="Your phone's backup"
          message="The operating system's device backup or transfer may include the archive."
        />
        <InfoRow
          icon="share-outline"
          title="Files that you export"
          message="Backups and spreadsheets go only where you send them. They aren't encrypted, so keep them somewhere private."
        />
      </ScrollContent>
    </Screen>
  );
}
