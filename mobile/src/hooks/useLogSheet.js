import { create } from 'zustand';

/** The logging sheet that is open, if any. LogSheetHost renders it. */
export const useLogSheet = create(() => ({ sheet: null, openCount: 0 }));

function openSheet(kind, props) {
  useLogSheet.setState(({ openCount }) => ({ sheet: { kind, props }, openCount: openCount + 1 }));
}

export function closeLogSheet() {
  useLogSheet.setState({ sheet: null });
}

/** Asks which child to log for, then opens Quick-log. */
export function openChildChoice() {
  openSheet('childChoice', {});
}

/** Opens Quick-log. With several `childIds`, a tile saves one entry for each child. */
export function openQuickLog(childIds) {
  openSheet('quickLog', { childIds });
}

export function openMedicineList(childId, timeChoice) {
  openSheet('medicineList', { childIds: [childId], timeChoice });
}

/** Opens the form for an entry that needs input before it can be saved. */
export function openNewEntry(childId, type, timeChoice) {
  openSheet('newEntry', { childIds: [childId], type, timeChoice });
}

/**
 * Opens the form of `entry`, or a read-only view for a user who can't edit it. With `isEnding`, the
 * form of an open sleep starts with an end time to adjust.
 */
export function openEntryDetail(entry, { isEnding = false } = {}) {
  openSheet('entryDetail', { childIds: [entry.childId], entry, isEnding });
}

export function openNewHomeNote(childId) {
  openSheet('newHomeNote', { childIds: [childId] });
}

export function openHomeNote(homeNote) {
  openSheet('homeNote', { childIds: [homeNote.childId], homeNote });
}
