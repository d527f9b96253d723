import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';

import { setUpDiary } from '../../../test/renderDiary';
import { createRefusal } from '../../../test/stubServer';
import { JoinCircleScreen } from './JoinCircleScreen';

async function submitCode(text, refusal) {
  const { wrapper, server } = await setUpDiary();
  server.intercept = ({ url }) => {
    if (url === '/invites/redeem') throw refusal;
  };
  render(
    <NavigationContainer>
      <JoinCircleScreen route={{}} />
    </NavigationContainer>,
    { wrapper },
  );
  await userEvent.paste(await screen.findByLabelText('Invite code'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Join' }));
}

test('an incomplete code is explained and kept', async () => {
  await submitCode('m4tr');

  expect(await screen.findByText('An invite code has 8 letters and numbers.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('m4tr');
});

test('too many attempts are not reported as an invalid invite', async () => {
  await submitCode('m4tr8xwd', createRefusal(429, 'rate_limited'));

  expect(await screen.findByText(/a lot of tries/)).toBeOnTheScreen();
  expect(screen.queryByText('This invite is no longer valid')).toBeNull();
});

test('editing the code clears the refusal', async () => {
  await submitCode('m4tr8xwd', createRefusal(400, 'invite_invalid'));
  await screen.findByText('This invite is no longer valid');

  await userEvent.paste(screen.getByLabelText('Invite code'), 'M4TR 8XW');

  expect(screen.queryByText('This invite is no longer valid')).toBeNull();
});
