export const terrain = {} as const;
