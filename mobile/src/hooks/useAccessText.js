import { useTranslation } from 'react-i18next';

import { useCircles } from './useCircles';
import { useFormat } from './useFormat';
import { useShortName } from './useShortName';

/** Words for what an invite or a membership covers. */
export function useAccessText() {
  const { t } = useTranslation();
  const format = useFormat();
  const getShortName = useShortName();
  const { children } = useCircles().data;

  const formatNames = (childIds) =>
    format.formatList(children.filter(({ id }) => childIds.includes(id)).map(getShortName));

  return {
    describeChildren: ({ childIds }) =>
      childIds.length === 0 ? t('people.access.allChildren') : formatNames(childIds),

    describeInvite({ role, childIds }) {
      if (childIds.length === 0) return t('people.invite.forHelperOfAll');
      const names = formatNames(childIds);
      return role === 'parent'
        ? t('people.invite.forParent', { names })
        : t('people.invite.forHelper', { names });
    },

    describeExpiry: ({ expiresAt }) =>
      t('people.invite.expiry', { date: format.formatMonthDay(Date.parse(expiresAt)) }),
  };
}
