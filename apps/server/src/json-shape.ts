const MAX_JSON_DEPTH = 16;
export const TOO_DEEP = `The JSON nests deeper than ${MAX_JSON_DEPTH} levels.`;

/**
 * How deep a JSON text nests and about how many values it has, found without building any. Parsing and validating a
 * few megabytes of `[[[` or `{},{}` would hold the process for seconds.
 */
export function shapeOfJson(text: string) {
  let [level, depth, values] = [0, 0, 1];
  let inString = false;
  for (let at = 0; at < text.length && depth <= MAX_JSON_DEPTH; at++) {
    const char = text[at];
    if (char === '"') inString = !inString;
    else if (inString) at += char === '\\' ? 1 : 0;
    else if (char === ',') values++;
    else if (char === ']' || char === '}') level--;
    else if (char === '[' || char === '{') {
      values++;
      depth = Math.max(depth, ++level);
    }
  }
  return { isTooDeep: depth > MAX_JSON_DEPTH, values };
}
