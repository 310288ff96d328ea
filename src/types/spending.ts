import type { Category } from './category';
import type { Cents, ItemNumber, LocalDate, LocalMonth } from './primitives';

/** Both ends are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** Excludes receipts that are hidden from totals. */
export interface SpendSummary {
  /** Sales less returns. */
  total: Cents;
  receiptCount: number;
  returnCount: number;
  /** A positive amount, already subtracted from `total`. */
  returnedTotal: Cents;
}

export interface MonthTotal extends SpendSummary {
  month: LocalMonth;
}

/** Fee lines form a group of their own. */
export interface LineGroupTotal {
  category: Category | 'fee';
  total: Cents;
}

export interface CategoryTotal {
  category: Category;
  total: Cents;
}

/** `categories`, `taxAndFees` and `unparsedRemainder` add up to `total`. */
export interface SpendingReport extends SpendSummary {
  /** Oldest first, including months without receipts. */
  months: MonthTotal[];
  /** Largest first. */
  categories: CategoryTotal[];
  taxAndFees: Cents;
  unparsedRemainder: Cents;
  instantSavings: Cents;
}

export interface ItemSpend {
  itemNumber: ItemNumber;
  name: string;
  total: Cents;
  receiptCount: number;
}

export interface Coverage {
  /** Every month from the first receipt's to the last receipt's. */
  months: { month: LocalMonth; hasReceipts: boolean }[];
  coveredMonthCount: number;
}
