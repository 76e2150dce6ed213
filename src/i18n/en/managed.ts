export const managed = {} as const;
