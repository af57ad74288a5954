import { runExpo } from "../../dev/server/expo";

/** Builds the dev entry for the browser. `KEEP_EXPORT=1` reuses the last build. */
export default async function exportApp(): Promise<void> {
  if (!process.env.KEEP_EXPORT) await runExpo("dev", ["export", "-p", "web"]);
}
