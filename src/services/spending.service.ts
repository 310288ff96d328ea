import { noop } from 'es-toolkit';
import {
  fillCategoryCache,
  selectItemTotals,
  selectLineGroupTotals,
} from '../database/spending/categoryTotals';
import {
  selectCoveredMonths,
  selectMonthTotals,
  selectReceiptsInRange,
  selectReturns,
  selectTaxAndSavings,
} from '../database/spending/receiptTotals';
import { toLocalMonth } from '../libs/dates';
import {
  getMonthRange,
  getPeriodRange,
  intersectRanges,
} from '../libs/spending/periods';
import {
  calculateCoverage,
  fillEmptyMonths,
  splitSpendTotal,
  sumMonthTotals,
} from '../libs/spending/totals';
import type { ReceiptSummary } from '../types/archive';
import type { Category } from '../types/category';
import type { LocalMonth } from '../types/primitives';
import type { Period } from '../types/settings';
import type {
  Coverage,
  ItemSpend,
  SpendingReport,
  SpendSummary,
} from '../types/spending';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';

interface Dependencies {
  calendar: CalendarService;
  database: Database;
}

export function createSpendingService({ calendar, database }: Dependencies) {
  function getRange(period: Period) {
    return getPeriodRange(period, calendar.getToday());
  }

  async function getCoverage(): Promise<Coverage> {
    return calculateCoverage(await selectCoveredMonths(database));
  }

  async function getSummary(period: Period): Promise<SpendSummary> {
    return sumMonthTotals(await selectMonthTotals(database, getRange(period)));
  }

  /** Null while the archive is empty. */
  async function getReport(period: Period): Promise<SpendingReport | null> {
    const range = getRange(period);
    // The totals are right without the cache, so a full disk costs only time.
    await fillCategoryCache(database, range).catch(noop);
    // Queued together, so that no write runs between them.
    const [coveredMonths, monthTotals, { tax, instantSavings }, lineGroups] =
      await Promise.all([
        selectCoveredMonths(database),
        selectMonthTotals(database, range),
        selectTaxAndSavings(database, range),
        selectLineGroupTotals(database, range),
      ]);
    if (coveredMonths.length === 0) {
      return null;
    }
    const summary = sumMonthTotals(monthTotals);
    const boundaryDates =
      period === 'all' ? [] : [range.start, calendar.getToday()];
    return {
      ...summary,
      ...splitSpendTotal(summary.total, tax, lineGroups),
      months: fillEmptyMonths(monthTotals, boundaryDates.map(toLocalMonth)),
      instantSavings,
    };
  }

  /** The receipts behind one bar: the part of `month` that lies in `period`. */
  async function getMonthDetail(period: Period, month: LocalMonth) {
    const range = intersectRanges(getRange(period), getMonthRange(month));
    const [monthTotals, receipts] = await Promise.all([
      selectMonthTotals(database, range),
      selectReceiptsInRange(database, range),
    ]);
    return {
      startDate: range.start,
      summary: sumMonthTotals(monthTotals),
      receipts,
    };
  }

  function listReturns(
    period: Period,
    limit: number,
  ): Promise<ReceiptSummary[]> {
    return selectReturns(database, getRange(period), limit);
  }

  function listCategoryItems(
    period: Period,
    category: Category,
  ): Promise<ItemSpend[]> {
    return selectItemTotals(database, getRange(period), category);
  }

  return {
    getCoverage,
    getSummary,
    getReport,
    getMonthDetail,
    listReturns,
    listCategoryItems,
  };
}
