import { defineConfig } from "tsup";

export default defineConfig({
  entry: { main: "src/main.ts", admin: "src/cli/admin.ts" },
  format: "esm",
  target: "node20",
  clean: true,
});
