export type HttpClient = ReturnType<typeof createHttpClient>;

/** Each method resolves to `{ status, headers, body }` with the parsed JSON body, for any status. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: JSON.parse(text || 'null') };
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown, headers = {}) => sendRequest('POST', path, body, headers),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}
