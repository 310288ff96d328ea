export type RepeatBuysService = ReturnType<typeof createRepeatBuysService>;

export function createRepeatBuysService(_dependencies: object) {
  return {};
}
