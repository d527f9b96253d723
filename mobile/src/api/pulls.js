import { parseInstants } from './instants';

/** A page is stored in one transaction, which a tap may have to wait for. */
const PAGE_SIZE = 250;

function parseRecords({ entries, handoffs, homeNotes, ...otherFields }) {
  return {
    ...otherFields,
    entries: entries.map(parseInstants),
    handoffs: handoffs.map(parseInstants),
    homeNotes: homeNotes.map(parseInstants),
  };
}

export async function fetchCircles(api) {
  const { data } = await api.get('/circles');
  return { ...data, shifts: data.shifts.map(parseInstants) };
}

/** Fetches what makes Today usable and true before the history has arrived. */
export async function fetchRecentRecords(api, childId) {
  const { data } = await api.get(`/children/${childId}/recent`);
  return parseRecords(data);
}

/** Fetches one page of what changed after `cursor`, or from the beginning if it is null. */
export async function fetchChanges(api, childId, cursor) {
  const params = { since: cursor, limit: PAGE_SIZE };
  const { data } = await api.get(`/children/${childId}/entries`, { params });
  return parseRecords(data);
}
