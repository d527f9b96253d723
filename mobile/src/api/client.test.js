import { listenOnLoopback } from '../../test/stubServer';
import { createClock } from '../sync/clock';
import { createApiClient } from './client';

const SERVER_TIME = '2026-08-16T14:00:00.000Z';
let listener;

afterEach(() => listener.close());

async function createClient(handleRequest, options) {
  listener = await listenOnLoopback(handleRequest);
  return createApiClient({ baseUrl: listener.url, ...options });
}

function replyWith(status, body, headers) {
  return (_request, response) =>
    response
      .writeHead(status, { 'X-Server-Time': SERVER_TIME, ...headers })
      .end(JSON.stringify(body));
}

test('sends the token as a bearer header', async () => {
  const echoHeaders = (request, response) => replyWith(200, request.headers)(request, response);
  const api = await createClient(echoHeaders, { token: 'secret' });

  const { data } = await api.get('/me');

  expect(data.authorization).toBe('Bearer secret');
});

test('corrects the clock by the server time of a reply', async () => {
  const clock = createClock(() => Date.parse('2026-08-16T09:00:00Z'));
  const api = await createClient(replyWith(200, {}), { clock });

  await api.get('/me');

  expect(clock.getNow()).toBe(Date.parse(SERVER_TIME));
});

test('rejects with the code, status and field of a refusal', async () => {
  const body = { code: 'invalid_input', message: 'Too long.', field: 'name' };
  const api = await createClient(replyWith(422, body));

  await expect(api.post('/children')).rejects.toMatchObject({ ...body, status: 422 });
});

test('reads the code of a refusal when the request expected text', async () => {
  const api = await createClient(replyWith(403, { code: 'no_access', message: '' }));

  await expect(api.get('/export', { responseType: 'text' })).rejects.toMatchObject({
    code: 'no_access',
  });
});

test('reports the Retry-After of a rate limit', async () => {
  const api = await createClient(replyWith(429, { code: 'rate_limited' }, { 'Retry-After': '40' }));

  await expect(api.get('/me')).rejects.toMatchObject({ retryAfterSeconds: 40 });
});

test('reports a dropped connection as offline', async () => {
  const api = await createClient((_request, response) => response.destroy());

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline', status: null });
});

test('reports a request that gets no reply in time as a timeout', async () => {
  const api = await createClient(() => {});

  await expect(api.get('/me', { timeout: 1 })).rejects.toMatchObject({ code: 'timeout' });
});

test.each([200, 404, 502])(
  'does not take a %i from a captive portal for the API',
  async (status) => {
    const api = await createClient((_request, response) =>
      response.writeHead(status).end('<html>'),
    );

    await expect(api.delete('/entries/1')).rejects.toMatchObject({
      code: 'unavailable',
      status: null,
    });
  },
);

test('reports a token that the server refuses', async () => {
  const onUnauthenticated = jest.fn();
  const api = await createClient(replyWith(401, { code: 'unauthenticated' }), {
    token: 'expired',
    onUnauthenticated,
  });

  await api.get('/me').catch(() => {});

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});
