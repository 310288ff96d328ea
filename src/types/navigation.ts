import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Category } from './category';
import type { ItemNumber, LocalMonth } from './primitives';

type ReceiptsSection = 'receipts' | 'spending';
type MatchesSection = 'matches' | 'adjustments' | 'repeatBuys';

export type TabParamList = {
  Home: undefined;
  Receipts: { section: ReceiptsSection } | undefined;
  Offers: undefined;
  Matches: { section: MatchesSection } | undefined;
  Saved: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** After Confirm, Import opens Receipts unless `returnsToHome` is set. */
  Import: { returnsToHome?: boolean } | undefined;
  ReceiptDetail: { receiptId: string; highlightedItemNumber?: ItemNumber };
  ReceiptText: { receiptId: string };
  MonthReceipts: { month: LocalMonth };
  CategoryItems: { category: Category };
  ItemDetail: { itemNumber: ItemNumber };
  CounterTicket: { candidateId: string };
  Barcode: { itemNumber: ItemNumber } | { receiptId: string };
  AddBarcode: { itemNumber: ItemNumber };
  AddProduct: undefined;
  EditProduct: { itemNumber: ItemNumber };
  AlertHistory: undefined;
  Search: undefined;
  Account: undefined;
  Paywall: undefined;
  Settings: undefined;
  CatalogAddress: undefined;
  Usage: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;
