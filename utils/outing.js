const FIRST_HOUR = 6;
const LAST_HOUR = 20;

/** Whether to suggest going somewhere: from 06:00 until 21:00 on the device's clock. */
export const isTimeForOutings = (now) =>
  now.getHours() >= FIRST_HOUR && now.getHours() <= LAST_HOUR;
