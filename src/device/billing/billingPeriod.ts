import type { Plan } from '../../types/device/billing';

const unitsByDesignator: Record<string, Plan['periodUnit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function parseBillingPeriod(
  billingPeriod: string,
): Pick<Plan, 'periodCount' | 'periodUnit'> {
  const [, count, designator = ''] = /^P(\d+)(\D)$/.exec(billingPeriod) ?? [];
  const periodUnit = unitsByDesignator[designator];
  if (!periodUnit) {
    throw new Error(`Unsupported billingPeriod "${billingPeriod}"`);
  }
  return { periodCount: Number(count), periodUnit };
}
