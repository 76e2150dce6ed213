export const safe = {} as const;
