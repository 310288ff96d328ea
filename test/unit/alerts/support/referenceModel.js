import assert from 'node:assert/strict';
import { millisecondsInHour } from 'date-fns/constants';

/** Restates the delivery rules by linear search, and shares no code with the planner. */
function findDeliveryTime({ validFrom, validTo }, now, plusEndsAt) {
  const start = Math.max(now, new Date(`${validFrom}T00:00`).getTime());
  const end = Math.min(new Date(`${validTo}T24:00`).getTime(), plusEndsAt);
  let time = start;
  while (time < end) {
    const hour = new Date(time).getHours();
    if (hour >= 8 && hour < 21) {
      return time;
    }
    time = new Date(time).setMinutes(0, 0, 0) + millisecondsInHour;
  }
  return null;
}

export function getExpectedId({ itemNumber, validFrom, offerPrice }) {
  return `deal:${itemNumber}:${itemNumber}:${validFrom}:${offerPrice}:`;
}

/** Tracks what the member has done and seen. It never reads the alert log. */
export function createReferenceModel() {
  const state = {
    alertsOnByItem: new Map(),
    listings: [],
    previousListings: [],
    hasPermission: true,
  };
  const seenIds = new Set();
  const repostableIds = new Set();
  const duplicateIds = [];

  /** Maps each notification id that the member is entitled to, to its delivery time. */
  function getExpectedTimes(now, plusEndsAt) {
    return new Map(
      state.listings
        .filter(({ itemNumber }) => state.alertsOnByItem.get(itemNumber))
        .map(listing => [
          getExpectedId(listing),
          findDeliveryTime(listing, now, plusEndsAt),
        ])
        .filter(([, time]) => time !== null && state.hasPermission),
    );
  }

  /** Returns whether `id` was posted before. Does not throw, since the service would catch it. */
  function recordPost(id) {
    const isRepost = seenIds.has(id);
    if (isRepost && !repostableIds.delete(id)) {
      duplicateIds.push(id);
    }
    seenIds.add(id);
    return isRepost;
  }

  /** A crash may leave `ids` with the system but unlogged; each may be reposted once. */
  function recordCrash(ids) {
    ids.forEach(id => repostableIds.add(id));
  }

  function verifyCompletedCheck({ now, plusEndsAt, postedIds, triggers }) {
    const expectedTimes = getExpectedTimes(now, plusEndsAt);
    const triggerIds = triggers.map(trigger => trigger.id);
    assert.equal(duplicateIds.length, 0, `Duplicate alerts ${duplicateIds}`);
    for (const id of postedIds) {
      assert.equal(expectedTimes.get(id), now, `Unexpected alert ${id}`);
    }
    for (const { id, fireAt } of triggers) {
      assert.equal(expectedTimes.get(id), fireAt, `Unexpected trigger ${id}`);
      assert(
        !seenIds.has(id) || repostableIds.has(id),
        `Duplicate trigger ${id}`,
      );
    }
    for (const id of expectedTimes.keys()) {
      assert(seenIds.has(id) || triggerIds.includes(id), `Missed alert ${id}`);
    }
    for (const id of repostableIds) {
      if (!seenIds.has(id)) {
        repostableIds.delete(id);
      }
    }
  }

  return { state, recordPost, recordCrash, verifyCompletedCheck };
}
