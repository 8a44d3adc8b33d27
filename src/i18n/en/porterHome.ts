export const porterHome = {};
