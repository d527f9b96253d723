import { act, cleanup } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { AdaptersProvider } from '../src/adapters/AdaptersContext';
import { DiaryProvider } from '../src/hooks/DiaryProvider';
import { useSession } from '../src/hooks/useSession';
import { i18n } from '../src/i18n';
import { createTestAdapters } from './adapters';
import { createStubServer, serveStub } from './stubServer';

const listeners = [];

afterEach(async () => {
  cleanup();
  // The diary closes in the background once its provider has unmounted.
  await act(() => new Promise(setImmediate));
  listeners.splice(0).forEach((listener) => listener.close());
});

/**
 * Signs a user in to a stub server, and returns a `wrapper` for `render` or `renderHook` with the
 * real database, queue and hooks. Its children mount once the database is open, so wait for them.
 *
 * @param {object} [options]
 * @param {object} [options.circles] Fields of `GET /circles`; Rosa owns the child `mila` by default.
 * @param {{entries?: object[], handoffs?: object[], homeNotes?: object[]}} [options.records]
 * @param {object} [options.adapters] Overrides of the test adapters.
 */
export async function setUpDiary({ circles, records = {}, adapters: overrides } = {}) {
  const server = createStubServer(circles);
  for (const [listName, list] of Object.entries(records)) {
    list.forEach((record) => server.addRecord(listName, record));
  }
  const listener = await serveStub(server);
  listeners.push(listener);

  const adapters = createTestAdapters({ apiUrl: listener.url, ...overrides });
  await useSession.getState().restoreSession(adapters);
  await useSession.getState().signIn({ token: 'token', user: server.state.user });

  function DiaryWrapper({ children }) {
    const isSignedIn = useSession((session) => session.status === 'signedIn');
    return (
      <I18nextProvider i18n={i18n}>
        <AdaptersProvider adapters={adapters}>
          {isSignedIn && <DiaryProvider>{children}</DiaryProvider>}
        </AdaptersProvider>
      </I18nextProvider>
    );
  }

  return { wrapper: DiaryWrapper, server, adapters };
}
