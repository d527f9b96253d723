import { randomUUID } from 'node:crypto';

import { createApiClient } from './apiClient';

/** Creates accounts and data on a development server, without the app. */
export function createBackend(serverUrl, timeZone) {
  const api = createApiClient(serverUrl);
  const attachApi = (session) => ({ ...session, api: createApiClient(serverUrl, session.token) });
  const createEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

  /** Resolves to the `subject` and `code` of the latest e-mail to `email`. */
  const getMail = (email) => api.get(`/dev/mail?${new URLSearchParams({ email })}`);

  return {
    api,
    createEmail,

    /** Resolves to an account, `{token, user, api}`. A known `email` gets another session. */
    async createAccount({ email = createEmail(), displayName = 'Rosa' } = {}) {
      return attachApi(await api.post('/dev/sessions', { email, displayName }));
    },

    /** A private copy of the demo daycare; `owner`, `helper` and `parent` are accounts. */
    async createDemo() {
      const { owner, helper, parent, ...demo } = await api.post('/dev/demo', { timeZone });
      return {
        ...demo,
        owner: attachApi(owner),
        helper: attachApi(helper),
        parent: attachApi(parent),
      };
    },

    /** Adds a child, in a new circle unless `fields` has a `circleId`. */
    async createChild(owner, fields = {}) {
      const circleId = fields.circleId ?? (await owner.api.post('/circles', { name: 'Home' })).id;
      const birthDate = new Date(Date.now() - 200 * 86_400_000).toISOString().slice(0, 10);
      return owner.api.post('/children', { name: 'Mila', birthDate, ...fields, circleId });
    },

    /** Resolves to a new account that has `role` for `children`, which share one circle. */
    async createMember(role, children, displayName) {
      const account = await this.createAccount({ displayName });
      await api.post('/dev/memberships', {
        userId: account.user.id,
        circleId: children[0].circleId,
        role,
        childIds: children.map((child) => child.id),
      });
      return account;
    },

    createEntry(author, child, { minutesAgo = 0, data = {}, ...fields }) {
      const occurredAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
      return author.api.post('/entries', {
        clientId: randomUUID(),
        childId: child.id,
        occurredAt,
        loggedAt: fields.endedAt ?? fields.occurredAt ?? occurredAt,
        data,
        ...fields,
      });
    },

    createHistory: (child, days) => api.post('/dev/history', { childId: child.id, days, timeZone }),

    getMail,

    getMailCode: async (email) => (await getMail(email)).code,
  };
}
