import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { createApiClient } from '../src/api/client';
import { useSession } from '../src/hooks/useSession';

const DEMO_ACCOUNTS = [
  { name: 'Rosa', role: 'Owner', email: 'rosa@example.com' },
  { name: 'Dana', role: 'Helper', email: 'dana@example.com' },
  { name: 'Priya', role: 'Parent', email: 'priya@example.com' },
];
const MAIL_POLL_INTERVAL_MS = 1000;
const WIDE_WINDOW_QUERY = '(min-width: 1000px)';

function useLatestMail(api) {
  const [mail, setMail] = useState(null);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await api.get('/dev/mail').catch(() => null);
      setMail(response?.data);
    }, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api]);
  return mail;
}

/** A browser keeps one diary per origin, and every name under localhost is another origin. */
function getNextPhoneUrl() {
  const phoneNumber = Number(window.location.hostname.match(/^phone(\d+)\./)?.[1] ?? 1);
  return `http://phone${phoneNumber + 1}.localhost:${window.location.port}`;
}

function SignInPanel({ apiUrl }) {
  const [api] = useState(() => createApiClient({ baseUrl: apiUrl }));
  const [hasFailed, setHasFailed] = useState(false);
  const mail = useLatestMail(api);

  async function signIn(email) {
    const response = await api.post('/dev/sessions', { email }).catch(() => null);
    setHasFailed(!response);
    if (response) await useSession.getState().signIn(response.data);
  }

  return (
    <details className="demo-panel" open={window.matchMedia(WIDE_WINDOW_QUERY).matches}>
      <summary>
        {mail?.code ? (
          <>
            E-mail code <code>{mail.code}</code>
          </>
        ) : (
          'Demo accounts'
        )}
      </summary>
      {mail?.code && <p>Sent to {mail.email}.</p>}
      {DEMO_ACCOUNTS.map(({ name, role, email }) => (
        <button key={email} type="button" onClick={() => signIn(email)}>
          <strong>{`${name} · ${role}`}</strong>
          <span>{email}</span>
        </button>
      ))}
      {hasFailed && <p role="alert">The server at {apiUrl} did not answer.</p>}
      <p>Or sign in with any address. No e-mail is sent: the code appears here.</p>
    </details>
  );
}

function SecondPhonePanel() {
  return (
    <aside className="demo-panel beside-phone">
      <a href={getNextPhoneUrl()} target="_blank" rel="noreferrer">
        Open another phone
      </a>
      <p>Sign in there as someone else to watch entries arrive live.</p>
    </aside>
  );
}

/** The preview's own controls, drawn outside the app. */
export function DemoPanel({ apiUrl }) {
  const status = useSession((state) => state.status);
  if (status === 'loading') return null;

  return createPortal(
    status === 'signedIn' ? <SecondPhonePanel /> : <SignInPanel apiUrl={apiUrl} />,
    document.body,
  );
}
