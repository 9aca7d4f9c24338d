const twoDigits = (number) => String(number).padStart(2, '0');

/**
 * @param {Date} date
 * @returns {string} YYYY-MM-DD in the device's time zone.
 */
export function localDay(date) {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}
