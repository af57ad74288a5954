import { z } from "zod";
import { DEFAULT_MAP_DIR } from "./paths";
import { UsageError } from "./program";

const mapSchema = z.object({ MAP_DIR: z.string().default(DEFAULT_MAP_DIR) });

const adminSchema = mapSchema.extend({
  DATABASE_URL: z
    .string("is not set. Give the database's address: postgres://user:password@host:5432/name")
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

const serverSchema = adminSchema.extend({
  JWT_SECRET: z.string("must be a random secret of 32 characters or more").min(32),
  SMTP_URL: z
    .string("must be the mail server's address: smtps://user:password@host:465")
    .regex(/^smtps?:\/\/./),
  MAIL_FROM: z.string("must be the sender: Ondeixo <mail@example.org>").includes("@"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.stringbool("must be true or false").default(false),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export const readMapFolder = (env: NodeJS.ProcessEnv) => read(mapSchema, env).MAP_DIR;
export const readAdminSettings = (env: NodeJS.ProcessEnv) => read(adminSchema, env);
export const readServerSettings = (env: NodeJS.ProcessEnv) => read(serverSchema, env);

function read<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const filledIn = Object.entries(env).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new UsageError(lines.join("\n"));
}
