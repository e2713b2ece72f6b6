/** Runs a task unless `capacity` are already under way; then it throws what `full` gives, at once. */
export function waitingRoom(capacity: number, full: () => Error): <T>(task: () => Promise<T>) => Promise<T> {
  let waiting = 0;
  return async (task) => {
    if (waiting >= capacity) throw full();
    waiting++;
    try {
      return await task();
    } finally {
      waiting--;
    }
  };
}
