export const pocket = {};
