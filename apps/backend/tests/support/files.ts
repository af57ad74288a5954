import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export function createScratchFolder() {
  const path = mkdtempSync(join(tmpdir(), "ondeixo-"));
  return {
    path,
    write(name: string, contents: string | Uint8Array) {
      writeFileSync(join(path, name), contents);
      return join(path, name);
    },
    remove: () => rmSync(path, { recursive: true }),
  };
}
