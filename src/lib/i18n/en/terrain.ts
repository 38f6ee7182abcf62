export const terrain = { gaps: 'Some terrain data is missing, so hills may hide more' } as const;
