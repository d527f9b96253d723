import { useEffect } from 'react';

import { hideToast } from '../components/Toast';
import { useCircles } from '../hooks/useCircles';
import { closeLogSheet, useLogSheet } from '../hooks/useLogSheet';
import { EntryDetailSheet } from '../screens/EntryDetail/EntryDetailSheet';
import { NewEntrySheet } from '../screens/EntryDetail/NewEntrySheet';
import { HomeNoteSheet } from '../screens/HomeNote/HomeNoteSheet';
import { NewHomeNoteSheet } from '../screens/HomeNote/NewHomeNoteSheet';
import { ChildChoiceSheet } from '../screens/QuickLog/ChildChoiceSheet';
import { MedicineSheet } from '../screens/QuickLog/MedicineSheet';
import { QuickLogSheet } from '../screens/QuickLog/QuickLogSheet';

const SHEETS = {
  childChoice: ChildChoiceSheet,
  quickLog: QuickLogSheet,
  medicineList: MedicineSheet,
  newEntry: NewEntrySheet,
  entryDetail: EntryDetailSheet,
  newHomeNote: NewHomeNoteSheet,
  homeNote: HomeNoteSheet,
};

/** Renders the open logging sheet above every screen, with the current profile of its children. */
export function LogSheetHost() {
  const { sheet, openCount } = useLogSheet();
  const { children } = useCircles().data;
  const { childIds = [], ...props } = sheet?.props ?? {};
  const childList = childIds.map((childId) => children.find(({ id }) => id === childId));
  const hasAccess = childList.every(Boolean);

  // A toast would cover the sheet's lowest controls.
  useEffect(hideToast, [openCount]);
  useEffect(() => {
    if (!hasAccess) closeLogSheet();
  }, [hasAccess]);
  // Neither a sheet nor a toast's action may outlive the account that it belongs to.
  useEffect(
    () => () => {
      closeLogSheet();
      hideToast();
    },
    [],
  );

  if (!sheet || !hasAccess) return null;
  const SheetComponent = SHEETS[sheet.kind];
  return <SheetComponent key={openCount} {...props} child={childList[0]} childList={childList} />;
}
