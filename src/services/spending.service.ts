export type SpendingService = ReturnType<typeof createSpendingService>;

export function createSpendingService(_dependencies: object) {
  return {};
}
