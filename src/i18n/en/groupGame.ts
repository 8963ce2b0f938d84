export const groupGame = {} as const;
