export const imageImport = {} as const;
