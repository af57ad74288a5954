import { create, type AxiosRequestConfig } from "axios";
import type { z } from "zod";
import { toRequestError } from "./request-error";

const TIMEOUT_MS = 15_000;

export type Api = ReturnType<typeof createApi>;

export function createApi(baseURL: string) {
  const http = create({ baseURL, timeout: TIMEOUT_MS });

  /** Every reply is checked against its schema, so only good data reaches a screen or the cache. */
  async function request<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    try {
      return schema.parse((await http.request(config)).data);
    } catch (error) {
      throw toRequestError(error);
    }
  }

  return {
    get: <T>(url: string, schema: z.ZodType<T>, params?: object) =>
      request(schema, { url, params }),
  };
}
