import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const source = (path: string) => [
  "--import",
  "tsx",
  fileURLToPath(new URL(`../../src/${path}`, import.meta.url)),
];

export const SERVER_SETTINGS = {
  PORT: "0",
  JWT_SECRET: randomUUID(),
  SMTP_URL: "smtp://127.0.0.1:1",
  MAIL_FROM: "Ondeixo <ondeixo@example.org>",
};

/** Runs one of the backend's entry points to its end, with only the given settings. */
export function runToEnd(path: string, args: string[], env: Record<string, string>) {
  return new Promise<{ code: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      [...source(path), ...args],
      { env },
      (_error, stdout, stderr) => resolve({ code: child.exitCode, stdout, stderr }),
    );
  });
}

/** Starts the production entry point as a process of its own, on a free port. */
export async function startServerProcess(
  settings: Record<string, string>,
  command = source("main.ts"),
) {
  const env = { ...SERVER_SETTINGS, ...settings };
  const child = spawn(process.execPath, command, { env, stdio: ["ignore", "pipe", "inherit"] });
  const exited = once(child, "exit");
  const [firstLine] = await once(createInterface(child.stdout), "line");

  async function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }
  return { url: `http://127.0.0.1:${JSON.parse(firstLine).port}`, pid: child.pid, stop };
}
