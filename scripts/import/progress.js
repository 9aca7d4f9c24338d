const REDRAW_MS = 100;
const LOG_EVERY_MS = 5000;

/** Output with a status line: redrawn in place on a terminal, and printed now and then in a log. */
export function createProgress(stream = process.stdout) {
  // A reader that leaves early, as `head` does, is no reason to abandon the build.
  stream.on('error', (error) => {
    if (error.code !== 'EPIPE') throw error;
  });
  let lastShown = Date.now();
  const clear = () => stream.isTTY && stream.write('\r\x1b[K');
  return {
    clear,
    log(line) {
      clear();
      stream.write(`${line}\n`);
      lastShown = Date.now();
    },
    status(line) {
      if (Date.now() - lastShown < (stream.isTTY ? REDRAW_MS : LOG_EVERY_MS)) return;
      clear();
      // Hangul is two columns wide, and a line that wraps cannot be redrawn.
      stream.write(stream.isTTY ? line.slice(0, (stream.columns || 80) / 2) : `${line}\n`);
      lastShown = Date.now();
    },
  };
}
