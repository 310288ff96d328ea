export const savedSchema: string[] = [];
