import { delay } from 'es-toolkit';
import {
  createDetailQuery,
  createListQuery,
  extractReceipts,
  type ReceiptsQuery,
} from '../../libs/sync/receiptQueries';
import type { LocalDate } from '../../types/primitives';
import type { AccountService } from '../account.service';
import { createTransport, type TransportDependencies } from './transport';

interface Dependencies extends TransportDependencies {
  account: AccountService;
}

export type ReceiptsClient = ReturnType<typeof createReceiptsClient>;

/** The receipts service for one run. Once `signal` aborts, no new receipt is requested. */
export function createReceiptsClient(
  { account, buildSettings, connectivity }: Dependencies,
  tokenRef: string,
  signal: AbortSignal,
) {
  const transport = createTransport({ buildSettings, connectivity });
  const { receiptsUrl, authorizationHeader, extraHeaders, timing } =
    transport.getSettings();

  async function queryReceipts(query: ReceiptsQuery): Promise<unknown[]> {
    const body = await account.sendAuthorized(tokenRef, signal, idToken =>
      transport.postRequest(
        {
          url: receiptsUrl,
          headers: {
            ...extraHeaders,
            'Content-Type': 'application/json-patch+json',
            [authorizationHeader]: `Bearer ${idToken}`,
          },
          body: JSON.stringify(query),
        },
        signal,
      ),
    );
    return extractReceipts(body);
  }

  function listReceipts(startDate: LocalDate, endDate: LocalDate) {
    return queryReceipts(createListQuery(startDate, endDate));
  }

  async function fetchReceipt(barcode: string, isFuel: boolean) {
    await delay(timing.intervalMs, { signal });
    const [receipt] = await queryReceipts(createDetailQuery(barcode, isFuel));
    return receipt;
  }

  return { listReceipts, fetchReceipt };
}
