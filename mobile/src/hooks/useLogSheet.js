import { create } from 'zustand';

/** The logging sheet that is open, if any. LogSheetHost renders it. */
export const useLogSheet = create(() => ({ sheet: null, openCount: 0 }));

function openSheet(sheet) {
  useLogSheet.setState(({ openCount }) => ({ sheet, openCount: openCount + 1 }));
}

export function closeLogSheet() {
  useLogSheet.setState({ sheet: null });
}

/** Asks which child to log for, then opens Quick-log. */
export function openChildChoice() {
  openSheet({ kind: 'childChoice' });
}

/** Opens Quick-log. With several `childIds`, a tile saves one entry for each child. */
export function openQuickLog(childIds) {
  openSheet({ kind: 'quickLog', childIds });
}

/** Opens the detail sheet of `entry`: its form, or a read-only view for a user who can't edit it. */
export function openEntryDetail(entry) {
  openSheet({ kind: 'entryDetail', entry });
}
