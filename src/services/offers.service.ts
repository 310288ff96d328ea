export type OffersService = ReturnType<typeof createOffersService>;

export function createOffersService(_dependencies: object) {
  return {};
}
