export const curator = {} as const;
