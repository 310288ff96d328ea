export type ItemsService = ReturnType<typeof createItemsService>;

export function createItemsService(_dependencies: object) {
  return {};
}
