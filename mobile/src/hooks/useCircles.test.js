import { act, renderHook, waitFor } from '@testing-library/react-native';

import { setUpDiary } from '../../test/renderDiary';
import { buildChild } from '../../test/stubServer';
import { useAuthorName, useChild, useCircles } from './useCircles';
import { useServerMutation } from './useServer';
import { useRevokedChildren, useSyncStatus } from './useSyncStatus';

test('a cold start with no network has the allergies on the first render', async () => {
  const setup = await setUpDiary({
    circles: { children: [buildChild({ allergies: ['peanut'] })] },
  });
  const firstStart = renderHook(() => useChild('mila'), setup);
  await waitFor(() => expect(firstStart.result.current).not.toBeNull());
  firstStart.unmount();
  setup.server.isReachable = false;

  const renderedChildren = [];
  renderHook(() => renderedChildren.push(useChild('mila')), setup);

  await waitFor(() => expect(renderedChildren[0].allergies).toEqual(['peanut']));
});

test('a first sync that fails is an error, which the next sync clears', async () => {
  const setup = await setUpDiary();
  setup.server.isReachable = false;
  const { result } = renderHook(() => ({ circles: useCircles(), ...useSyncStatus() }), setup);
  await waitFor(() => expect(result.current.circles.error.code).toBe('offline'));

  setup.server.isReachable = true;
  await act(() => result.current.syncNow());

  await waitFor(() => expect(result.current.circles.data.children).toHaveLength(1));
});

test.each([
  [{ authorId: 'dana' }, 'Dana'],
  [{ fromUserId: 'dana' }, 'Dana'],
  ['dana', 'Dana'],
  [{ authorId: 'dana', importedAuthorName: 'Grandma' }, 'Grandma'],
  [{ authorId: 'deleted' }, 'Former caregiver'],
  [{ authorId: 'unknown' }, 'Former caregiver'],
])('the author of %j is %s', async (source, expectedName) => {
  const authors = [
    { id: 'dana', displayName: 'Dana' },
    { id: 'deleted', displayName: null },
  ];
  const setup = await setUpDiary({ circles: { authors } });
  const { result } = renderHook(() => [useAuthorName(), useCircles().isSuccess], setup);
  await waitFor(() => expect(result.current[1]).toBe(true));

  expect(result.current[0](source)).toBe(expectedName);
});

describe('changes that need the server', () => {
  async function renderErasure(options) {
    const setup = await setUpDiary();
    const { server } = setup;
    server.intercept = ({ method }) => {
      if (method !== 'delete') return undefined;
      server.state.children = [];
      return {};
    };
    const { result } = renderHook(
      () => ({
        erasure: useServerMutation((api) => api.delete('/children/mila'), options),
        child: useChild('mila'),
        revoked: useRevokedChildren(),
      }),
      setup,
    );
    await waitFor(() => expect(result.current.child).not.toBeNull());
    return { result, server };
  }

  test('a mutation fails at once when offline', async () => {
    const { result, server } = await renderErasure();
    server.isReachable = false;

    await act(() =>
      expect(result.current.erasure.mutateAsync()).rejects.toMatchObject({ code: 'offline' }),
    );
  });

  test("the user's own removal of a child shows no notice", async () => {
    const { result } = await renderErasure({ isRemovingChildren: true });

    await act(() => result.current.erasure.mutateAsync());

    await waitFor(() => expect(result.current.child).toBeNull());
    expect(result.current.revoked.childIds).toEqual([]);
  });

  test('any other removal shows a notice until it is dismissed', async () => {
    const { result } = await renderErasure();
    await act(() => result.current.erasure.mutateAsync());
    await waitFor(() => expect(result.current.revoked.childIds).toEqual(['mila']));

    await act(() => result.current.revoked.dismiss());

    await waitFor(() => expect(result.current.revoked.childIds).toEqual([]));
  });
});
