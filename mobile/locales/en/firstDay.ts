export const firstDay = {};
