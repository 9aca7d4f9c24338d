export const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Settles as `promise` does, or rejects once `ms` have passed. */
export function within(ms, promise) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${ms} ms`)), ms);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
