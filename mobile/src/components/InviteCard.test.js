import { render, screen, userEvent } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { setUpDiary } from '../../test/renderDiary';
import { parseInviteCode } from '../domain/inviteCode';
import { useCircles } from '../hooks/useCircles';
import { InviteCard } from './InviteCard';

const INVITE = {
  code: 'M4TR8XWD',
  role: 'parent',
  childIds: ['mila'],
  expiresAt: '2027-01-17T12:00:00.000Z',
};

function LoadedInviteCard() {
  return useCircles().data ? <InviteCard invite={INVITE} /> : null;
}

async function renderInviteCard() {
  const { wrapper, adapters } = await setUpDiary();
  render(<LoadedInviteCard />, { wrapper });
  await screen.findByText('Invite for Mila’s parent');
  return adapters;
}

test('the QR code holds the link that opens the app', async () => {
  await renderInviteCard();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('bassinote://invite/M4TR8XWD');
});

test('the shared message gives the code and does not name the child', async () => {
  const { share } = await renderInviteCard();

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  const [[message]] = share.shareText.mock.calls;
  expect(parseInviteCode(message)).toBe(INVITE.code);
  expect(message).not.toContain('Mila');
});
