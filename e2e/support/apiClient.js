/**
 * A client of the API for one user, or signed out without `token`. Each method resolves to the
 * reply's JSON, and rejects on a status other than 2xx with an error that has `status` and `code`.
 */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('Content-Type')?.includes('json');
    const content = isJson ? JSON.parse(text) : text;
    if (response.ok) return content;

    const error = new Error(`${method} ${path} replied ${response.status}: ${text}`);
    throw Object.assign(error, { status: response.status, code: content.code });
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}
