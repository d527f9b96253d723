import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { readCircles } from '../storage/circles';
import { getLocalQueryOptions, useDiary } from './useDiary';
import { useSession } from './useSession';

const selectUser = (circles) => circles.user;
const selectAuthors = (circles) => circles.authors;

function useCirclesQuery(select) {
  const diary = useDiary();
  const localOptions = getLocalQueryOptions(diary, ['circles'], (connection) =>
    readCircles(connection, diary.userId),
  );

  async function loadCircles() {
    const storedCircles = await localOptions.queryFn();
    if (storedCircles) return storedCircles;
    await diary.engine.refreshCircles();
    return localOptions.queryFn();
  }

  // A component that mounts after a failed first fetch must not reset the error to loading.
  return useQuery({ ...localOptions, queryFn: loadCircles, retryOnMount: false, select });
}

/**
 * The stored `GET /circles`: `{user, circles, rooms, children, shifts, authors}`. It waits for the
 * network, and can fail, only before the user's first sync on this phone.
 */
export function useCircles() {
  return useCirclesQuery();
}

export function useCurrentUser() {
  const signInUser = useSession((session) => session.signInUser);
  return useCirclesQuery(selectUser).data ?? signInUser;
}

/** @returns The child, or null if the user has no access to it. */
export function useChild(childId) {
  const selectChild = useCallback(
    (circles) => circles.children.find((child) => child.id === childId),
    [childId],
  );
  return useCirclesQuery(selectChild).data ?? null;
}

/** Returns a function from a user id, or from a record that a user made, to a display name. */
export function useAuthorName() {
  const { t } = useTranslation();
  const authors = useCirclesQuery(selectAuthors).data;
  const user = useCurrentUser();

  return useCallback(
    (source) => {
      if (source?.importedAuthorName) return source.importedAuthorName;
      const userId = source?.authorId ?? source?.fromUserId ?? source?.userId ?? source;
      const author = userId === user?.id ? user : authors?.find(({ id }) => id === userId);
      return author?.displayName ?? t('common.formerCaregiver');
    },
    [authors, t, user],
  );
}
