import { getRequestListener } from "@hono/node-server";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { UsageError } from "../program";

const SHUTDOWN_GRACE_MS = 15_000;
const IDLE_SWEEP_MS = 50;

type Listener = { port: number; close(): Promise<void> };

export async function listen(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  address: { port: number; host?: string },
): Promise<Listener> {
  const server = createServer(getRequestListener(app.fetch)).listen(address);
  await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new UsageError(`Port ${address.port} is busy. Stop what is using it, or set PORT.`);
  });

  /** Lets requests under way finish, and drops each kept-alive connection as it falls idle. */
  async function close() {
    const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await once(server.close(), "close");
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
