export const salonSetup = {} as const;
