import axios from 'axios';

const sendOverHttp = axios.getAdapter('http');

/** Sends the axios request `config` to the real server, whose clock it sets to the world's. */
export function sendToServer({ server, timers }, config, extraHeaders) {
  const headers = config.headers.concat({ 'X-Simulated-Time': timers.getTime(), ...extraHeaders });
  const transport = { httpAgent: server.httpAgent, proxy: false, maxRedirects: 0, timeout: 0 };
  return sendOverHttp({ ...config, ...transport, headers });
}

function createReplyError(config, status, data) {
  const response = { status, data, headers: {}, config };
  return new axios.AxiosError(`Status ${status}`, undefined, config, undefined, response);
}

/**
 * One request of an app. It takes two steps, which the world may interleave with anything else:
 * the server executes it, and later the app receives the outcome.
 */
function createExchange(world, device, config, settle) {
  const noReply = { error: new axios.AxiosError('Network Error', 'ERR_NETWORK', config) };

  const exchange = {
    device,
    description: `${device.name} ${config.method} ${config.url}`,
    isWrite: config.method !== 'get',
    outcome: null,
    /** Whether no app waits for its outcome. */
    isAbandoned: false,

    async execute(extraHeaders) {
      if (!device.isOnline || !world.server.isRunning) return exchange.loseReply();
      exchange.outcome = await sendToServer(world, config, extraHeaders).then(
        (response) => ({ response }),
        (error) => ({ error }),
      );
      const status = exchange.outcome.error?.response?.status;
      if (status >= 500) throw new Error(`The server answered ${status}: ${exchange.description}`);
    },

    /** Puts a copy in flight, which the server executes at some later step and nobody awaits. */
    duplicate() {
      world.exchanges.push(
        Object.assign(createExchange(world, device, config), { isAbandoned: true }),
      );
    },

    loseReply() {
      exchange.outcome = noReply;
    },

    /** Replaces the outcome with a failure of the server or of a proxy before it. */
    failWithStatus(status) {
      const apiCode = { 500: 'internal', 503: 'unavailable' }[status];
      const body = apiCode ? JSON.stringify({ code: apiCode }) : 'Bad Gateway';
      exchange.outcome = { error: createReplyError(config, status, body) };
    },

    deliver() {
      world.exchanges.splice(world.exchanges.indexOf(exchange), 1);
      if (!exchange.isAbandoned) settle(device.isOnline ? exchange.outcome : noReply);
    },
  };
  return exchange;
}

/** An axios adapter that leaves each request in `world.exchanges` until the world moves it on. */
export function createSimulatedAdapter(world, device) {
  return (config) =>
    new Promise((resolve, reject) => {
      const settle = ({ response, error }) => (error ? reject(error) : resolve(response));
      const params =
        config.params?.limit && world.pageSize
          ? { ...config.params, limit: world.pageSize }
          : config.params;
      world.exchanges.push(createExchange(world, device, { ...config, params }, settle));
    });
}
