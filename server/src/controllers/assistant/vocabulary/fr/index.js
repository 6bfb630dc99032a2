export const tables = [];
export const openers = {};
