export function isFileRefusal(error) {
  return error.code === 'body_too_large' || error.code?.startsWith('import_');
}

/**
 * Turns the details of an `import_needs_answers` error into `{choices, date?}` by the name of the
 * form field that answers each question.
 */
export function listQuestions({ childNames, needsUnit, ambiguousDate }) {
  return {
    ...(childNames.length > 0 && { sourceChildName: { choices: childNames } }),
    ...(needsUnit && { unit: { choices: ['ml', 'oz'] } }),
    ...(ambiguousDate && {
      dateOrder: { choices: ['dayFirst', 'monthFirst'], date: ambiguousDate },
    }),
  };
}

export function getAnswerLabel(t, name, value) {
  return name === 'sourceChildName' ? value : t(`imports.choices.${name}.${value}`);
}

/** Reads a date such as "04/05/26" in `dateOrder`, as the server does. */
export function parseAmbiguousDate(text, dateOrder) {
  const [first, second, year] = text.split(/\D/).map(Number);
  const [day, month] = dateOrder === 'dayFirst' ? [first, second] : [second, first];
  return new Date(year < 100 ? 2000 + year : year, month - 1, day);
}
