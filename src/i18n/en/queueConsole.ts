export const queueConsole = {} as const;
