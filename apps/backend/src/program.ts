import { describeOutage, isOutage } from "./database/outage";

/** A fault that the person running a program can mend. It is printed without a stack trace. */
export class UsageError extends Error {}

export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (error instanceof UsageError) console.error(error.message);
    else console.error(isOutage(error) ? describeOutage(error) : error);
    process.exit(1);
  }
}

export function onShutdown(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  // npm passes Ctrl-C on, so the same signal can arrive twice.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop()));
}
