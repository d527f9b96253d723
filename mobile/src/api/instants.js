/** Fields of entries, handoffs, home notes and shifts that are ISO strings on the wire. */
const INSTANT_FIELDS = [
  'occurredAt',
  'startedAt',
  'endedAt',
  'givenAt',
  'loggedAt',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'acknowledgedAt',
  'openSleepStartedAt',
];

function convertInstants(record, convert) {
  const converted = { ...record };
  for (const field of INSTANT_FIELDS) {
    const value = record[field];
    if (value !== undefined && value !== null) converted[field] = convert(value);
  }
  if (record.summary) converted.summary = convertInstants(record.summary, convert);
  return converted;
}

/** Converts the instants of a record from the server to epoch milliseconds. */
export function parseInstants(record) {
  return convertInstants(record, Date.parse);
}

/** Converts the instants of a request body to ISO strings. */
export function serializeInstants(body) {
  return convertInstants(body, (instant) => new Date(instant).toISOString());
}
