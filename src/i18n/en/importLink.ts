export const importLink = {} as const;
