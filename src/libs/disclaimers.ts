export const INDEPENDENCE_DISCLAIMER =
  'Haulbook is independent of the retailer and is not affiliated with it.';

export const ADJUSTMENT_DISCLAIMER =
  'For information only. The retailer decides eligibility, and no saving is guaranteed.';

export const AVAILABILITY_DISCLAIMER =
  'Offers, prices, stock, dates and availability can vary by location or channel.';
