import { signedInSchema, type SignedIn } from "@ondeixo/contract";
import { create, type AxiosRequestConfig } from "axios";
import { z } from "zod";
import { userIn, type Account, type AccountState } from "../account";
import { hasCode, toRequestError } from "./request-error";

const TIMEOUT_MS = 15_000;

/** The reply to a call that answers 204. */
export const nothing = z.literal("");

export type Api = ReturnType<typeof createApi>;

export function createApi(baseURL: string, account: Account, onSignInEnded: () => void) {
  const http = create({ baseURL, timeout: TIMEOUT_MS });
  let renewal: Promise<void> | undefined;

  /** Every reply is checked against its schema, so only good data reaches a screen or the cache. */
  async function send<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    const token = tokensIn(account.get())?.access_token;
    const headers = { ...config.headers, Authorization: token && `Bearer ${token}` };
    try {
      return schema.parse((await http.request({ ...config, headers })).data);
    } catch (error) {
      throw toRequestError(error);
    }
  }

  async function renew({ refresh_token }: SignedIn): Promise<void> {
    const isCurrent = () => tokensIn(account.get())?.refresh_token === refresh_token;
    const ask = () =>
      send(signedInSchema, { method: "post", url: "/auth/refresh", data: { refresh_token } });
    if (!isCurrent()) return;
    try {
      // The reply may be what was lost, and the server forgives a repeat only for a moment.
      const renewed = await ask().catch((error) =>
        hasCode(error, "network") ? ask() : Promise.reject(error),
      );
      if (isCurrent()) await account.set(renewed);
    } catch (error) {
      if (hasCode(error, "unauthenticated") && isCurrent())
        await account.set(undefined).then(onSignInEnded);
      throw error;
    }
  }

  /** A 401 gets one renewal, shared by every call that is waiting, and one more try. */
  async function request<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    const sentWith = tokensIn(account.get());
    try {
      return await send(schema, config);
    } catch (error) {
      if (!sentWith || !hasCode(error, "unauthenticated")) throw error;
      await (renewal ??= renew(sentWith).finally(() => (renewal = undefined)));
      if (userIn(account.get())?.uid !== sentWith.user.uid) throw error;
      return send(schema, config);
    }
  }

  return {
    get: <T>(url: string, schema: z.ZodType<T>, params?: object) =>
      request(schema, { url, params }),
    post: <T>(url: string, schema: z.ZodType<T>, data?: object, idempotencyKey?: string) =>
      request(schema, {
        method: "post",
        url,
        data,
        headers: { "Idempotency-Key": idempotencyKey },
      }),
    put: <T>(url: string, schema: z.ZodType<T>, data: object) =>
      request(schema, { method: "put", url, data }),
    delete: (url: string, data?: object) => request(nothing, { method: "delete", url, data }),
  };
}

const tokensIn = (state: AccountState) => (state.status === "signed-in" ? state : undefined);
