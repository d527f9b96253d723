/**
 * Tells the screens which stored data to read again.
 *
 * @callback NotifyChange
 * @param {'records' | 'circles' | 'childSync' | 'writes' | 'revokedChildren'} topic
 * @param {string} [childId]
 */

/**
 * Announces everything that `writes` are laid over, most visible first.
 *
 * @param {NotifyChange} notifyChange
 */
export function notifyWritesChanged(notifyChange, writes) {
  if (writes.length === 0) return;
  const childIds = writes.flatMap((write) => write.childId ?? write.payload?.local?.childIds ?? []);
  for (const childId of new Set(childIds)) notifyChange('records', childId);
  if (writes.some((write) => !write.childId)) notifyChange('circles');
  notifyChange('writes');
}
