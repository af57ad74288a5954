import { existsSync } from "node:fs";

// Node's --env-file-if-exists would print a line on every run that has no file.
if (existsSync(".env")) process.loadEnvFile();
