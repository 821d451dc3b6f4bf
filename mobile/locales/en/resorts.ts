export const resorts = {};
