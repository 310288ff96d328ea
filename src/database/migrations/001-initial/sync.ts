export const syncSchema: string[] = [];
