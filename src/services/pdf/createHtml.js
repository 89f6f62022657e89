const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return String(value ?? '').replace(/[&<>"']/g, character => ENTITIES[character]);
}

/**
 * Template tag that returns `{source}`. It escapes every interpolated value except the results of this tag, which
 * matters because the PDF renderer runs scripts in the page.
 */
export function createHtml(strings, ...values) {
  return new Markup(strings.map((string, index) => string + serializeValue(values[index])).join(''));
}
