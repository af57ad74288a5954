import type { SignedIn, User } from "@ondeixo/contract";
import { DAY_MS, MINUTE_MS } from "@ondeixo/rules";
import { SignJWT, jwtVerify } from "jose";
import { fromNow } from "../clock";
import { USER_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { ApiError } from "../http/api-error";
import { inTransaction, type Services } from "../services";
import { digest, randomToken } from "./secrets";

export const SIGN_IN_IDLE_MS = 90 * DAY_MS;

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const LOST_REPLY_GRACE_MS = MINUTE_MS;

export async function startSignIn(services: Services, user: User): Promise<SignedIn> {
  const { id } = await services.db
    .insertInto("sign_ins")
    .values({ uid: user.uid, expires_at: fromNow(services.clock, SIGN_IN_IDLE_MS) })
    .returning("id")
    .executeTakeFirstOrThrow();
  return issueTokens(services, id, user);
}

/** Swaps a refresh token for a new pair. One that comes back later was copied, and ends the sign-in. */
export async function refreshSignIn(services: Services, token: string): Promise<SignedIn> {
  const renewed = await inTransaction(services, async (within) => {
    const { db, clock } = within;
    const signIn = await db
      .updateTable("sign_ins")
      .set({ expires_at: fromNow(clock, SIGN_IN_IDLE_MS) })
      .where("id", "=", signInOf(db, token))
      .where("expires_at", ">", fromNow(clock))
      .returning("id")
      .executeTakeFirst();
    const user = signIn && (await spendToken(within, token)) && (await userOf(db, signIn.id));
    return user && issueTokens(within, signIn.id, user);
  });
  if (renewed) return renewed;

  await endSignIn(services.db, token);
  throw new ApiError("unauthenticated");
}

export async function endSignIn(db: Db, refreshToken: string): Promise<void> {
  await db.deleteFrom("sign_ins").where("id", "=", signInOf(db, refreshToken)).execute();
}

/** Reads the database each time, so a lost role or an ended sign-in takes effect at once. */
export async function identify(
  { db, clock, jwtSecret }: Services,
  accessToken: string,
): Promise<User | undefined> {
  const options = { algorithms: ["HS256"], currentDate: clock() };
  const verified = await jwtVerify<{ sid: string }>(
    accessToken,
    Buffer.from(jwtSecret),
    options,
  ).catch(() => undefined);
  return verified && userOf(db, verified.payload.sid);
}

const signInOf = (db: Db, token: string) =>
  db.selectFrom("refresh_tokens").select("sign_in_id").where("hash", "=", digest(token));

function userOf(db: Db, signInId: string) {
  const uid = db.selectFrom("sign_ins").select("uid").where("id", "=", signInId);
  return db.selectFrom("users").select(USER_COLUMNS).where("uid", "=", uid).executeTakeFirst();
}

function spendToken({ db, clock }: Services, token: string) {
  return db
    .updateTable("refresh_tokens")
    .set(({ fn, val }) => ({ used_at: fn.coalesce("used_at", val(fromNow(clock))) }))
    .where("hash", "=", digest(token))
    .where((eb) =>
      eb("used_at", "is", null).or("used_at", ">", fromNow(clock, -LOST_REPLY_GRACE_MS)),
    )
    .returning("hash")
    .executeTakeFirst();
}

async function issueTokens(
  { db, clock, jwtSecret }: Services,
  signInId: string,
  user: User,
): Promise<SignedIn> {
  const refresh_token = randomToken();
  await db
    .insertInto("refresh_tokens")
    .values({ hash: digest(refresh_token), sign_in_id: signInId })
    .execute();
  const access_token = await new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(user.uid)
    .setIssuedAt(clock())
    .setExpirationTime(new Date(fromNow(clock, ACCESS_TOKEN_MS)))
    .sign(Buffer.from(jwtSecret));
  return { access_token, refresh_token, user };
}
