export function useCatalogRefresh(): void {}
