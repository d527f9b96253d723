/** @typedef {'circles' | 'syncEpoch' | 'clockOffset' | 'revokedChildIds'} StateName */

/**
 * @param {StateName} name
 * @returns The stored value, or null.
 */
export async function readStateValue(connection, name) {
  const row = await connection.getFirstAsync('SELECT value FROM state_values WHERE name = ?', name);
  return row ? JSON.parse(row.value) : null;
}

/**
 * @param {StateName} name
 * @returns {Promise<boolean>} Whether the stored value changed.
 */
export async function writeStateValue(connection, name, value) {
  const { changes } = await connection.runAsync(
    `INSERT INTO state_values (name, value) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
    [name, JSON.stringify(value)],
  );
  return changes > 0;
}
