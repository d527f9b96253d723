import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useCircles } from '../../hooks/useCircles';
import { openQuickLog } from '../../hooks/useLogSheet';
import { RoomList } from './RoomList';
import { RoomsHeader } from './RoomsHeader';
import { RoomsSheet } from './sheets/RoomsSheet';
import { useChildSelection } from './useChildSelection';
import { Welcome } from './Welcome';

function SelectionHeading({ selection }) {
  const { t } = useTranslation();
  return (
    <Heading
      title={t('rooms.several.title')}
      subtitle={t('rooms.several.hint')}
      trailing={
        <IconButton icon="close" label={t('common.cancel')} onPress={selection.stopSelecting} />
      }
    />
  );
}

function LogForSelectionButton({ selection: { selectedIds, stopSelecting } }) {
  const { t } = useTranslation();
  const count = selectedIds.length;
  return (
    <Button
      label={count > 0 ? t('rooms.several.confirm', { count }) : t('rooms.several.none')}
      disabled={count === 0}
      onPress={() => {
        stopSelecting();
        openQuickLog(selectedIds);
      }}
    />
  );
}

function Rooms() {
  const selection = useChildSelection();
  const [sheet, setSheet] = useState(null);
  const openSheet = useCallback((kind, props) => setSheet({ kind, props }), []);
  const listHeader = selection.isActive ? null : (
    <RoomsHeader onAdd={() => openSheet('addMenu')} onLogForSeveral={selection.startSelecting} />
  );

  return (
    <Screen
      isScrollable={false}
      header={selection.isActive && <SelectionHeading selection={selection} />}
      footer={selection.isActive && <LogForSelectionButton selection={selection} />}
    >
      <RoomList header={listHeader} selection={selection} openSheet={openSheet} />
      {sheet && <RoomsSheet {...sheet} openSheet={openSheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

export function RoomsScreen() {
  return useCircles().data.circles.length > 0 ? <Rooms /> : <Welcome />;
}
