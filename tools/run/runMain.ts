/** Runs a script's work. A failure ends it with the message alone and exit code 1. */
export function runMain(work: () => Promise<unknown>): void {
  work().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
