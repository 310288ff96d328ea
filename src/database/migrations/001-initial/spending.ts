export const spendingSchema: string[] = [];
