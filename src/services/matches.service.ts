export type MatchesService = ReturnType<typeof createMatchesService>;

export function createMatchesService(_dependencies: object) {
  return {};
}
