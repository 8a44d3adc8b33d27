export interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the text of any other response. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert the shape
  body: any;
}

/** Calls a running server over HTTP. */
export class TestClient {
  constructor(
    private readonly baseUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  /** Returns a copy of this client that also sends `headers`. */
  withHeaders(headers: Record<string, string>): TestClient {
    return new TestClient(this.baseUrl, { ...this.headers, ...headers });
  }

  fetch(
    path: string,
    init: Omit<RequestInit, 'headers'> = {},
  ): Promise<Response> {
    return fetch(this.baseUrl + path, {
      redirect: 'manual',
      ...init,
      headers: this.headers,
    });
  }

  /** Sends `FormData` and `URLSearchParams` as forms, and any other `body` as JSON. */
  async request(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<TestResponse> {
    const response =
      body === undefined ||
      body instanceof FormData ||
      body instanceof URLSearchParams
        ? await this.fetch(path, { method, body })
        : await this.withHeaders({ 'Content-Type': 'application/json' }).fetch(
            path,
            { method, body: JSON.stringify(body) },
          );
    const isJson = response.headers
      .get('Content-Type')
      ?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
  }

  get(path: string): Promise<TestResponse> {
    return this.request('GET', path);
  }

  post(path: string, body?: unknown): Promise<TestResponse> {
    return this.request('POST', path, body);
  }

  put(path: string, body?: unknown): Promise<TestResponse> {
    return this.request('PUT', path, body);
  }

  patch(path: string, body?: unknown): Promise<TestResponse> {
    return this.request('PATCH', path, body);
  }

  delete(path: string): Promise<TestResponse> {
    return this.request('DELETE', path);
  }
}
