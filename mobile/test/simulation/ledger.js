/**
 * @typedef {object} LedgerItem
 * @property {string} action
 * @property {import('./device').Device} device
 * @property {string} childId
 * @property {object} [record] What the action changed or created.
 * @property {string} [text]
 * @property {boolean} isSaved Whether the app told the user that it was saved.
 * @property {boolean} hasFailed Whether the app told the user that it was not. With neither, the
 *   app died first and both outcomes are right.
 * @property {boolean} isBeforeRestore
 */

/** What the users did and were told, kept apart from the app and the server to check them by. */
export class Ledger {
  /** @type {LedgerItem[]} In the order they happened. */
  items = [];
  revokedUserIds = new Set();
  signedOutDevices = new Set();
  hasBackup = false;
  faultCounts = {};
  rejectedWriteCount = 0;

  /** Enters `intent`, and its outcome once the app's promise `saving` settles. */
  async trackAction(intent, saving) {
    const item = { ...intent, isSaved: false, hasFailed: false, isBeforeRestore: false };
    this.items.push(item);
    try {
      const savedRecord = await saving;
      item.record ??= savedRecord;
      item.isSaved = true;
    } catch (error) {
      if (error.code !== 'local_write_failed') throw error;
      item.hasFailed = true;
    }
  }

  markRestored() {
    this.items.forEach((item) => (item.isBeforeRestore = true));
  }

  countFault(name) {
    this.faultCounts[name] = (this.faultCounts[name] ?? 0) + 1;
  }

  hasFault(...names) {
    return names.some((name) => name in this.faultCounts);
  }

  /** The actions on the record that may have taken effect. */
  listRecordItems({ clientId }) {
    return this.items.filter((item) => item.record?.clientId === clientId && !item.hasFailed);
  }
}
