import { createStore } from 'zustand';

import { wallClock } from '../device/wallClock';

const MINUTE_MS = 60_000;

interface Clock {
  /** For the age of prices and of the dataset. */
  now: Date;
  /** For opening hours: the full minute, as the time of a date whose local fields show the device's clock. */
  wallMinute: number;
}

function readClock(): Clock {
  const now = new Date();
  return { now, wallMinute: Math.floor(wallClock(now).getTime() / MINUTE_MS) * MINUTE_MS };
}

export const clockStore = createStore<Clock>(readClock);

export function tick(): void {
  clockStore.setState(readClock());
}

/** Ticks on each full minute until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tickAndWait = (): void => {
    tick();
    timer = setTimeout(tickAndWait, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tickAndWait();
  return () => clearTimeout(timer);
}
