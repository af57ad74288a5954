import { UsageError } from "@ondeixo/backend/program";
import { retry } from "es-toolkit";
import { once } from "node:events";
import { createServer } from "node:net";

/** The port that a setting names, checked before anything starts. */
export async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  for (const host of ["127.0.0.1", "localhost"]) {
    const probe = createServer().listen(port, host);
    await once(probe, "listening").catch(() => {
      throw new UsageError(
        `Port ${port} is busy. Stop what is using it, or set ${setting} to another port.`,
      );
    });
    await once(probe.close(), "close");
  }
  return port;
}

export async function untilAnswering(port: number): Promise<void> {
  await retry(() => fetch(`http://localhost:${port}/status`), { retries: 300, delay: 200 });
}
