export type CatalogService = ReturnType<typeof createCatalogService>;

export function createCatalogService(_dependencies: object) {
  return {};
}
