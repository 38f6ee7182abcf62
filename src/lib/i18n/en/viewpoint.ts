export const viewpoint = {} as const;
