export type Call = {
  method: string;
  path: string;
  id?: string;
  query?: object;
  body?: object | string;
};

type Server = { request(path: string, init: RequestInit): Response | Promise<Response> };

export function send(
  server: Server,
  { method, path, id = "", query = {}, body }: Call,
  caller?: { access_token: string },
) {
  return server.request(
    `${path.replace(":id", id)}?${new URLSearchParams(Object.entries(query))}`,
    {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(caller && { Authorization: `Bearer ${caller.access_token}` }),
      },
      body: typeof body === "object" ? JSON.stringify(body) : body,
    },
  );
}
