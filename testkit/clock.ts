export interface Clock {
  now(): number;
  advance(ms: number): void;
}

function offsetClock(base: () => number): Clock {
  let offsetMs = 0;
  return {
    now: () => base() + offsetMs,
    advance(ms) {
      offsetMs += ms;
    },
  };
}

/** Moves only when it is advanced, so a test can stand one millisecond before a deadline. */
export const stoppedClock = (startMs = Date.UTC(2027, 0, 4, 3)): Clock => offsetClock(() => startMs);

/** Real time plus whatever it was advanced by, for browsers, whose countdowns run by themselves. */
export const runningClock = (): Clock => offsetClock(Date.now);
