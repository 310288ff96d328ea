export const archiveSchema: string[] = [];
