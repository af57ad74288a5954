import { hash, verify } from "@node-rs/argon2";
import { limitAsync } from "es-toolkit";
import { availableParallelism } from "node:os";

// Hashing shares Node's four worker threads with compression, so a burst must not take them all.
const inTurn = limitAsync(
  (work: () => Promise<string | boolean>) => work(),
  availableParallelism() > 2 ? 2 : 1,
);

/** Argon2id, at the library's defaults. Keyboards differ in how they compose an accent. */
export async function hashPassword(password: string): Promise<string> {
  return String(await inTurn(() => hash(password.normalize("NFKC"))));
}

/** Takes as long for an account that does not exist. */
export async function isPasswordOf(stored: string | undefined, password: string): Promise<boolean> {
  if (stored === undefined) return hashPassword(password).then(() => false);
  return (await inTurn(() => verify(stored, password.normalize("NFKC")))) === true;
}
