export interface DemoClock {
  now(): number;
  stopAt(time: number): void;
  /** Goes back to following the real time. */
  release(): void;
}

export function createDemoClock(): DemoClock {
  let stoppedAt: number | undefined;
  return {
    now: () => stoppedAt ?? Date.now(),
    stopAt(time) {
      stoppedAt = time;
    },
    release() {
      stoppedAt = undefined;
    },
  };
}
