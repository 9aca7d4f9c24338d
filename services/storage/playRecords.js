export const PLAY_RECORDS = {};
