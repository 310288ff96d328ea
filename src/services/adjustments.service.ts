import { compact } from 'es-toolkit';
import {
  deleteMark,
  insertMarks,
  selectMarks,
} from '../database/adjustmentMarks';
import {
  selectItemNumbersSince,
  selectItemRecords,
} from '../database/itemRecords';
import { selectOffersForItems } from '../database/offers';
import {
  findCandidates,
  summarizeCandidates,
} from '../libs/adjustments/candidates';
import { getLookbackStart, getWindowStart } from '../libs/adjustments/window';
import type {
  AdjustmentCandidate,
  Adjustments,
  CandidateKey,
  MarkStatus,
} from '../types/adjustment';
import type { EventBus } from '../types/events';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import type { EntitlementService } from './entitlement.service';

interface Dependencies {
  calendar: CalendarService;
  database: Database;
  entitlement: EntitlementService;
  events: EventBus;
}

export function createAdjustmentsService({
  calendar,
  database,
  entitlement,
  events,
}: Dependencies) {
  async function loadCandidates(): Promise<AdjustmentCandidate[]> {
    const today = calendar.getToday();
    const offers = await selectOffersForItems(
      database,
      await selectItemNumbersSince(database, getWindowStart(today)),
      today,
    );
    const records = await selectItemRecords(
      database,
      compact(offers.map(offer => offer.itemNumber)),
      getLookbackStart(offers, today),
    );
    return findCandidates(records, offers, await selectMarks(database), today);
  }

  /** Every tier gets the count; rows and amounts need Plus. */
  async function listAdjustments(): Promise<Adjustments> {
    const { count, details } = summarizeCandidates(await loadCandidates());
    return {
      count,
      details: await entitlement.loadIfPlus(async () => details),
    };
  }

  async function markCandidate(
    { key, now, units }: AdjustmentCandidate,
    status: MarkStatus,
  ): Promise<void> {
    await insertMarks(database, [{ ...key, status, price: now, units }]);
    events.publish('adjustmentMarks');
  }

  async function unmarkCandidate(key: CandidateKey): Promise<void> {
    await deleteMark(database, key);
    events.publish('adjustmentMarks');
  }

  return { listAdjustments, markCandidate, unmarkCandidate };
}
