import { expect } from 'vitest';

async function ask(api, operation: string, input) {
  const answer = await operation.split('.').reduce((group, name) => group[name], api)(input);
  return answer instanceof Blob ? { text: await answer.text() } : answer;
}

/** Asks each `[operation, input]`, and gives them back with their answers. */
export async function recordAnswers(api, questions) {
  const recorded = [];
  for (const [operation, input] of questions) {
    recorded.push({ operation, input, answer: await ask(api, operation, input) });
  }
  // Signing in to ask again changes this one.
  return JSON.parse(JSON.stringify(recorded, (name, value) => (name === 'lastSeenAt' ? undefined : value)));
}

/** An answer may have gained fields since, and must have lost none. */
export async function expectAnswers(api, recorded) {
  expect(recorded).not.toEqual([]);
  for (const { operation, input, answer } of recorded) {
    expect(await ask(api, operation, input), operation).toMatchObject(answer);
  }
}
