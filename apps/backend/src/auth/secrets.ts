import { createHash, randomBytes, randomInt } from "node:crypto";

const CODE_LENGTH = 10;
/** No 0, O, 1, I or L, which people misread. */
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const digest = (secret: string) => createHash("sha256").update(secret).digest("hex");

export const randomToken = () => randomBytes(32).toString("base64url");

/** A code for a person to copy from an e-mail. */
export function randomCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join("");
}
