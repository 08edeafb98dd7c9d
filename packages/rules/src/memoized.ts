const MAX_ANSWERS = 10_000;

/** For the conversions that each derivation makes hundreds of times, on the same few dates and times. */
export function memoized<Key, Value>(convert: (key: Key) => Value): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined) {
      if (answers.size >= MAX_ANSWERS) answers.clear();
      answer = convert(key);
      answers.set(key, answer);
    }
    return answer;
  };
}
