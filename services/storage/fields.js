import * as v from 'valibot';

export const count = v.pipe(v.number(), v.integer(), v.minValue(0));

/** YYYY-MM-DD on the device's calendar. */
export const localDay = v.pipe(v.string(), v.isoDate());
