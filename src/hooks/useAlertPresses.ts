export function useAlertPresses(): void {}
