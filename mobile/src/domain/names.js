function splitWords(name) {
  return name.normalize('NFC').trim().split(/\s+/);
}

/** Reads by code point, so that an emoji stays whole, and skips leading quotes and brackets. */
function getInitial(word) {
  const [initial = ''] = word.replace(/^["'“‘«([]+/, '');
  return initial.toUpperCase();
}

/** Returns the initials of the first and the last word of `name`. */
export function getInitials(name) {
  const [firstWord, ...otherWords] = splitWords(name);
  return getInitial(firstWord) + getInitial(otherWords.pop() ?? '');
}

/** Returns the first name of `child`, or the full name if another of `children` shares it. */
export function getShortName(child, children) {
  const [firstName] = splitWords(child.name);
  const isAmbiguous = children.some(
    (other) =>
      other.id !== child.id && splitWords(other.name)[0].toLowerCase() === firstName.toLowerCase(),
  );
  return isAmbiguous ? child.name : firstName;
}

/** Returns `children` in the order in which every list shows them. */
export function sortByName(children) {
  return [...children].sort((first, second) => first.name.localeCompare(second.name));
}
