export const powder = {};
