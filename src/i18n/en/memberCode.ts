export const memberCode = {};
