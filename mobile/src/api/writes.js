import { parseInstants, serializeInstants } from './instants';

// Routes accept a record's `clientId`, which is all that a record made offline has.
const ROUTES = {
  createEntry: () => ['post', '/entries'],
  updateEntry: ({ recordId }) => ['patch', `/entries/${recordId}`],
  endSleep: ({ recordId }) => ['post', `/entries/${recordId}/end`],
  deleteEntry: ({ recordId }) => ['delete', `/entries/${recordId}`],
  startShift: () => ['post', '/shifts'],
  endShift: ({ recordId }) => ['post', `/shifts/${recordId}/end`],
  createHandoff: () => ['post', '/handoffs'],
  // The handoffs of one shift share their `clientId`, so this route needs the server's id.
  acknowledgeHandoff: ({ payload }) => ['post', `/handoffs/${payload.local.id}/acknowledge`],
  createHomeNote: () => ['post', '/home-notes'],
  deleteHomeNote: ({ recordId }) => ['delete', `/home-notes/${recordId}`],
  acknowledgeHomeNote: ({ recordId }) => ['post', `/home-notes/${recordId}/acknowledge`],
};

/**
 * Sends one queued write. Every route is idempotent, so a write may be sent any number of times.
 *
 * @param {import('../storage/pendingWrites').PendingWrite} write
 * @returns {Promise<object[]>} The records in the reply; none for a deletion.
 */
export async function sendWrite(api, write) {
  const [method, url] = ROUTES[write.operation](write);
  const { local, ...body } = write.payload;
  const data = Object.keys(body).length > 0 ? serializeInstants(body) : undefined;
  const reply = await api.request({ method, url, data });
  return reply.data ? [reply.data].flat().map(parseInstants) : [];
}
