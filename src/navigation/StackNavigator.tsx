import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSettings } from '../hooks/useSettings';
import { AboutScreen } from '../screens/About/AboutScreen';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { AddBarcodeScreen } from '../screens/AddBarcode/AddBarcodeScreen';
import { AddProductScreen } from '../screens/AddProduct/AddProductScreen';
import { AlertHistoryScreen } from '../screens/AlertHistory/AlertHistoryScreen';
import { BarcodeScreen } from '../screens/Barcode/BarcodeScreen';
import { CatalogAddressScreen } from '../screens/CatalogAddress/CatalogAddressScreen';
import { CategoryItemsScreen } from '../screens/CategoryItems/CategoryItemsScreen';
import { CounterTicketScreen } from '../screens/CounterTicket/CounterTicketScreen';
import { EditProductScreen } from '../screens/EditProduct/EditProductScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { ItemDetailScreen } from '../screens/ItemDetail/ItemDetailScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { MonthReceiptsScreen } from '../screens/MonthReceipts/MonthReceiptsScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ReceiptDetailScreen } from '../screens/ReceiptDetail/ReceiptDetailScreen';
import { ReceiptTextScreen } from '../screens/ReceiptText/ReceiptTextScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { UsageScreen } from '../screens/Usage/UsageScreen';
import type { StackParamList } from '../types/navigation';
import { StackScreenLayout } from './StackScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactNode;
}

function renderScreenLayout({ route, children }: ScreenLayoutProps) {
  return (
    <StackScreenLayout routeName={route.name}>{children}</StackScreenLayout>
  );
}

export function StackNavigator() {
  const { hasCompletedOnboarding } = useSettings();
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {!hasCompletedOnboarding && (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={{ gestureEnabled: false }}
        />
      )}
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ReceiptDetail" component={ReceiptDetailScreen} />
      <Stack.Screen name="ReceiptText" component={ReceiptTextScreen} />
      <Stack.Screen name="MonthReceipts" component={MonthReceiptsScreen} />
      <Stack.Screen name="CategoryItems" component={CategoryItemsScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="AlertHistory" component={AlertHistoryScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="CatalogAddress" component={CatalogAddressScreen} />
      <Stack.Screen name="Usage" component={UsageScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="CounterTicket" component={CounterTicketScreen} />
        <Stack.Screen name="Barcode" component={BarcodeScreen} />
        <Stack.Screen name="AddBarcode" component={AddBarcodeScreen} />
        <Stack.Screen name="AddProduct" component={AddProductScreen} />
        <Stack.Screen name="EditProduct" component={EditProductScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
