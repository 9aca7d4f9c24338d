export const HOBBY_RECORDS = {};
