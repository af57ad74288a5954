import { once } from "es-toolkit";
import type { Context, TypedResponse } from "hono";
import { promisify } from "node:util";
import zlib from "node:zlib";

const gzip = promisify(zlib.gzip);

// On lists of points, higher levels take twice as long and save a tenth.
const GZIP_OPTIONS = { level: 3, chunkSize: 128 * 1024 };

/** JSON that is serialised once and compressed at most once, however often it is sent. */
export type PreparedJson = { bytes: Buffer<ArrayBuffer>; gzipped(): Promise<Buffer<ArrayBuffer>> };

export function prepareJson(bytes: Buffer<ArrayBuffer>): PreparedJson {
  return { bytes, gzipped: once(() => gzip(bytes, GZIP_OPTIONS)) };
}

/** Answers 304, without building the reply, to a client that already holds this `tag`. */
export async function sendPrepared<T>(c: Context, tag: string, build: () => PreparedJson) {
  const etag = `W/"${tag}"`;
  const headers = { ETag: etag, "Cache-Control": "no-cache", Vary: "Accept-Encoding" };
  const response = c.req.header("If-None-Match")?.includes(etag)
    ? c.body(null, 304, headers)
    : await encode(c, build(), { ...headers, "Content-Type": "application/json" });
  return response as Response & TypedResponse<T, 200, "json">;
}

async function encode(
  c: Context,
  json: PreparedJson,
  headers: Record<string, string>,
): Promise<Response> {
  const acceptsGzip = /gzip(?!;\s*q=0(\.0*)?(,|$))/.test(c.req.header("Accept-Encoding") ?? "");
  if (!acceptsGzip) return c.body(json.bytes, 200, headers);
  return c.body(await json.gzipped(), 200, { ...headers, "Content-Encoding": "gzip" });
}
