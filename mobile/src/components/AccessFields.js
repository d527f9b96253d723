import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { coversAllChildren } from '../domain/accessForm';
import { roleStyles } from '../theme/roleStyles';
import { ChildChecklist } from './ChildChecklist';
import { ChoiceRow } from './ChoiceRow';
import { FieldMessage } from './FieldMessage';
import { RowGroup } from './RowGroup';
import { Section } from './Section';

const ROLES = ['parent', 'helper'];

/** Asks for a role and for children among `options`. `control` comes from useAccessForm. */
export function AccessFields({ control, options }) {
  const { t } = useTranslation();
  const role = useController({ control, name: 'role', rules: { deps: 'childIds' } }).field;
  const isAllChildren = useController({
    control,
    name: 'isAllChildren',
    rules: { deps: 'childIds' },
  }).field;
  const childIds = useController({ control, name: 'childIds' }).field;
  const isAllCovered = coversAllChildren({ role: role.value, isAllChildren: isAllChildren.value });
  const isHelper = role.value === 'helper';

  return (
    <>
      <Section title={t('people.access.role')}>
        <RowGroup role="radiogroup" aria-label={t('people.access.role')}>
          {ROLES.map((option) => (
            <ChoiceRow
              key={option}
              icon={roleStyles[option].icon}
              iconColor={roleStyles[option].color}
              title={t(`people.role.${option}`)}
              subtitle={t(`people.roleDescription.${option}`)}
              isSelected={role.value === option}
              onPress={() => role.onChange(option)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('people.access.children')}>
        <FieldMessage
          hint={isHelper ? t('people.access.helperHint') : t('people.access.parentHint')}
        />
        {(isHelper || options.length > 0) && (
          <ChildChecklist
            options={isAllCovered ? [] : options}
            selectedIds={childIds.value}
            onChange={childIds.onChange}
            getSubtitle={(child) => child.archivedAt && t('people.access.archived')}
          >
            {isHelper && (
              <ChoiceRow
                role="checkbox"
                icon="people-outline"
                title={t('people.access.allChildren')}
                subtitle={t('people.access.allChildrenHint')}
                isSelected={isAllChildren.value}
                onPress={() => isAllChildren.onChange(!isAllChildren.value)}
              />
            )}
          </ChildChecklist>
        )}
      </Section>
    </>
  );
}
