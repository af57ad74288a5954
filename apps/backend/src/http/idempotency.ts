import type { Context } from "hono";
import { randomUUID } from "node:crypto";
import { z } from "zod";
import { digest } from "../auth/secrets";

export const idempotent = {
  headers: z.object({
    "idempotency-key": z
      .string()
      .max(200)
      .optional()
      .describe("Calls with one key make one record"),
  }),
};

/** The same key from the same sender gives the same id, so a repeated create finds its first record. */
export function newRecordId(c: Context, sender: string): string {
  const key = c.req.header("Idempotency-Key");
  if (!key) return randomUUID();
  return digest([sender, c.req.path, key].join(" ")).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    "$1-$2-8$3-8$4-$5",
  );
}
