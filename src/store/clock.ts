import { createStore } from 'zustand';

const MINUTE_MS = 60_000;

/** The time that opening states and price ages are shown for. */
export const clockStore = createStore<{ now: Date }>(() => ({ now: new Date() }));

export function tick(): void {
  clockStore.setState({ now: new Date() });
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
