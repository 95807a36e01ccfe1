export const topups = {} as const;
