export const IMPULSE_RECORDS = {};
