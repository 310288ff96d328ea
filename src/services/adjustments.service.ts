export type AdjustmentsService = ReturnType<typeof createAdjustmentsService>;

export function createAdjustmentsService(_dependencies: object) {
  return {};
}
