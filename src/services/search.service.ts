export type SearchService = ReturnType<typeof createSearchService>;

export function createSearchService(_dependencies: object) {
  return {};
}
