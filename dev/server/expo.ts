import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

export const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** No account, telemetry, desktop debugger or new browser window. */
const QUIET = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

type Project = "dev" | "apps/mobile";

export function spawnExpo(
  project: Project,
  args: string[],
  { env, ...options }: SpawnOptions = {},
) {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: fromRoot(project),
    env: { ...process.env, ...QUIET, ...env },
    ...options,
  });
}

/** Runs one of Expo's commands to its end, and returns what it printed. */
export async function runExpo(project: Project, args: string[]): Promise<string> {
  const child = spawnExpo(project, args, { env: { NODE_ENV: "production" } });
  const [output, errors, [code]] = await Promise.all([
    text(child.stdout!),
    text(child.stderr!),
    once(child, "exit"),
  ]);
  if (code !== 0) throw new Error(`expo ${args.join(" ")} failed:\n${output}\n${errors}`);
  return output;
}
