export type AlertsService = ReturnType<typeof createAlertsService>;

export function createAlertsService(_dependencies: object) {
  return { startWatching: () => () => {} };
}
