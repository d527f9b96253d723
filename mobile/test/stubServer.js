import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import { ApiError } from '../src/api/ApiError';
import { serializeInstants } from '../src/api/instants';

export const ROSA = {
  id: 'rosa',
  email: 'rosa@example.com',
  displayName: 'Rosa',
  unit: 'ml',
  language: 'en',
  notifyPrefs: { feed: false, sleep: false, med: false, handoff: false },
};

export function buildChild(overrides = {}) {
  return {
    id: 'mila',
    circleId: 'home',
    roomId: null,
    name: 'Mila',
    birthDate: '2026-06-02',
    allergies: [],
    instructions: '',
    safetyNotes: '',
    medications: [],
    contacts: [],
    archivedAt: null,
    version: 1,
    role: 'owner',
    ...overrides,
  };
}

export const createOfflineError = () => new ApiError({ code: 'offline', message: 'No reply.' });
export const createRefusal = (status, code, details) =>
  new ApiError({ status, code, details, message: code });

/**
 * A stand-in for the API that serves the pull routes from memory and accepts new entries. Any
 * other request gets no reply unless `intercept` answers it. The server's rules are not here: the
 * tests in `test/integration` run against the real one.
 */
export function createStubServer(circlesState = {}) {
  const rows = [];

  const server = {
    /** The reply of `GET /circles`, which a test may change. */
    state: {
      syncEpoch: 'first',
      user: ROSA,
      circles: [{ id: 'home', name: 'Home', role: 'owner' }],
      rooms: [],
      children: [buildChild()],
      shifts: [],
      authors: [{ id: ROSA.id, displayName: ROSA.displayName }],
      ...circlesState,
    },
    /** Each request as `{method, url, params, data}`. */
    requests: [],
    pageSize: 500,
    isReachable: true,
    /** `(request) => reply`. It may throw an ApiError; undefined leaves the request to the stub. */
    intercept: () => undefined,

    /** Stores `record`, whose instants are epoch ms, at a new revision. Returns it as on the wire. */
    addRecord(listName, record) {
      const revision = rows.length + 1;
      const wireRecord = serializeInstants({ id: randomUUID(), ...record, revision });
      rows.push({ listName, record: wireRecord });
      return wireRecord;
    },

    clearRecords: () => rows.splice(0),
  };

  const listRows = (childId) => rows.filter(({ record }) => record.childId === childId);
  const getRevision = (childId) => listRows(childId).at(-1)?.record.revision ?? 0;

  function groupRows(selectedRows) {
    const lists = { entries: [], handoffs: [], homeNotes: [] };
    selectedRows.forEach(({ listName, record }) => lists[listName].push(record));
    return lists;
  }

  function getPage(childId, cursor) {
    const laterRows = listRows(childId).filter(({ record }) => record.revision > Number(cursor));
    const pageRows = laterRows.slice(0, server.pageSize);
    const revision = pageRows.at(-1)?.record.revision ?? getRevision(childId);
    const hasMore = laterRows.length > pageRows.length;
    const { syncEpoch } = server.state;
    return { ...groupRows(pageRows), cursor: String(revision), hasMore, revision, syncEpoch };
  }

  function createEntry(body) {
    const existingRow = rows.find(({ record }) => record.clientId === body.clientId);
    const fields = { authorId: server.state.user.id, endedAt: null, updatedAt: body.loggedAt };
    return existingRow?.record ?? server.addRecord('entries', { ...fields, ...body });
  }

  function route({ method, url, params, data }) {
    const [, childId, resource] = url.match(/^\/children\/([^/]+)\/(\w+)$/) ?? [];
    if (method === 'get' && url === '/circles') {
      const addRevision = (child) => ({ ...child, revision: getRevision(child.id) });
      return { ...server.state, children: server.state.children.map(addRevision) };
    }
    if (resource === 'recent') return groupRows(listRows(childId).slice(-1));
    if (resource === 'entries') return getPage(childId, params?.since ?? 0);
    if (method === 'post' && url === '/entries') return createEntry(data);
    throw createOfflineError();
  }

  async function request(config) {
    server.requests.push(config);
    if (!server.isReachable) throw createOfflineError();
    return { data: (await server.intercept(config)) ?? route(config) };
  }

  /** The part of axios that the sync engine uses. */
  server.api = { request, get: (url, config) => request({ method: 'get', url, ...config }) };
  return server;
}

/** Starts a loopback HTTP server that calls `handleRequest(request, response)`. */
export async function listenOnLoopback(handleRequest) {
  const httpServer = http.createServer(handleRequest).listen(0, '127.0.0.1');
  httpServer.on('upgrade', (_request, socket) => socket.destroy());
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

/** Serves a stub server over HTTP. It has no socket, so the app polls. */
export function serveStub(server) {
  return listenOnLoopback(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://stub');
    const headers = { 'X-Server-Time': new Date().toISOString() };
    try {
      const { data } = await server.api.request({
        method: request.method.toLowerCase(),
        url: pathname,
        params: Object.fromEntries(searchParams),
        data: await json(request).catch(() => undefined),
      });
      response.writeHead(200, headers).end(JSON.stringify(data));
    } catch ({ status, code, message, details }) {
      if (status)
        response.writeHead(status, headers).end(JSON.stringify({ code, message, details }));
      else response.destroy();
    }
  });
}
