import { replaceEqualDeep } from '@tanstack/react-query';

function getRecordKey(item) {
  return item?.clientId ?? item?.recordId;
}

function shareList(previousList, nextList) {
  const previousByKey = new Map(previousList.map((item) => [getRecordKey(item), item]));
  const list = nextList.map((item) =>
    replaceEqualDeep(previousByKey.get(getRecordKey(item)), item),
  );
  const isUnchanged =
    list.length === previousList.length &&
    list.every((item, index) => item === previousList[index]);
  return isUnchanged ? previousList : list;
}

function isRecordList(value) {
  return Array.isArray(value) && getRecordKey(value[0]) !== undefined;
}

/**
 * Structural sharing that matches records by their id. react-query's own matches by index, so a
 * new entry at the top of a timeline would give every row a new object and re-render it.
 */
export function shareRecords(previous, next) {
  if (isRecordList(previous) && isRecordList(next)) return shareList(previous, next);
  if (!previous || !next || !Object.values(next).some(isRecordList)) {
    return replaceEqualDeep(previous, next);
  }
  const fields = Object.entries(next).map(([name, value]) => [
    name,
    shareRecords(previous[name], value),
  ]);
  const isUnchanged = fields.every(([name, value]) => value === previous[name]);
  return isUnchanged ? previous : Object.fromEntries(fields);
}
