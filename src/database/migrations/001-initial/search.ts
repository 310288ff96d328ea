export const searchSchema: string[] = [];
