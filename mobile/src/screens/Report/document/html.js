const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serialize(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serialize).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every interpolated value other than the result of another `html`
 * template. Arrays are joined, and null, undefined and false are left out. The result's `source`
 * is the HTML text.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + serialize(values[index])).join(''));
}

/** Only for the app's own style sheet: entities are not decoded inside a `style` element. */
export function renderStyleSheet(css) {
  return new Markup(`<style>${css}</style>`);
}
