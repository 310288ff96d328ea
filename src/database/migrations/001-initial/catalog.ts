export const catalogSchema: string[] = [];
