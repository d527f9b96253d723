import axios from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const SERVER_TIME_HEADER = 'x-server-time';

function toApiError(error) {
  const { response } = error;
  if (!response) {
    const code = error.code === axios.AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
    return new ApiError({ code, message: error.message });
  }
  const body = parseErrorBody(response.data);
  if (typeof body?.code !== 'string') return createForeignReplyError(response);
  return new ApiError({
    ...body,
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || 0,
  });
}

/** A request with `responseType: 'text'` gets its error body unparsed. */
function parseErrorBody(data) {
  try {
    return typeof data === 'string' ? JSON.parse(data) : data;
  } catch {
    return null;
  }
}

/** A proxy or captive portal answered, so the status says nothing about the request itself. */
function createForeignReplyError(response) {
  return new ApiError({
    code: 'unavailable',
    message: `The reply with status ${response.status} did not come from the API.`,
  });
}

/**
 * Creates the axios instance of one session. Every failure rejects with an ApiError.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {string | null} [options.token]
 * @param {import('../sync/clock').Clock} [options.clock] Receives the server's time of each reply.
 * @param {(error: ApiError) => void} [options.onUnauthenticated] Called when `token` is refused.
 */
export function createApiClient({ baseUrl, token, clock, onUnauthenticated }) {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use((config) => ({
    ...config,
    recordServerTime: clock?.startMeasurement(),
  }));

  client.interceptors.response.use(
    (response) => {
      const serverTime = Date.parse(response.headers[SERVER_TIME_HEADER]);
      if (Number.isNaN(serverTime)) throw createForeignReplyError(response);
      response.config.recordServerTime?.(serverTime);
      return response;
    },
    (error) => {
      const apiError = toApiError(error);
      if (token && apiError.code === 'unauthenticated') onUnauthenticated?.(apiError);
      throw apiError;
    },
  );

  return client;
}
