export const adjustmentsSchema: string[] = [];
