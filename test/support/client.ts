export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, otherwise text. */
  body: ReturnType<typeof JSON.parse>;
}

export type JsonClient = ReturnType<typeof jsonClient>;
type HeaderValues = Record<string, string>;

/** Speaks JSON to a server, and never throws for a status. */
export function jsonClient(baseUrl: () => string, accessToken?: string) {
  async function send(method: string, path: string, body: unknown, extra?: HeaderValues) {
    const response = await fetch(baseUrl() + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...extra,
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: await (isJson ? response.json() : response.text()) } as Reply;
  }

  return {
    get: (path: string, headers?: HeaderValues) => send('GET', path, undefined, headers),
    post: (path: string, body: unknown = {}, headers?: HeaderValues) =>
      send('POST', path, body, headers),
    put: (path: string, body: unknown = {}) => send('PUT', path, body),
    delete: (path: string) => send('DELETE', path, undefined),
  };
}

/** The body of a reply that has to succeed for the test to mean anything. */
export async function succeeded(request: Promise<Reply>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
