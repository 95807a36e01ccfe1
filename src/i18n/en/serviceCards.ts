export const serviceCards = {} as const;
