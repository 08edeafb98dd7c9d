import { buffer } from 'node:stream/consumers';
import { TextEncoderStream } from 'node:stream/web';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { WholeTextEncoderStream } from '../src/http/text-encoder-stream.ts';

it('encodes events as Node does, also where a character is split between two chunks', async () => {
  const chunk = fc.string({ unit: fc.constantFrom('a', 'ë', '語', '\ud83d', '\ude00'), maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.array(chunk), async (chunks) => {
      const through = (stream) => buffer(ReadableStream.from(chunks).pipeThrough(stream));
      expect(await through(new WholeTextEncoderStream())).toEqual(await through(new TextEncoderStream()));
    }),
    { seed: 1 },
  );
});
