export const cravings = {} as const;
