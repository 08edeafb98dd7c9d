const FIRST_HALF_OF_PAIR = /[\ud800-\udbff]/;

/**
 * Stands in for Node's TextEncoderStream, through which oRPC sends events. Node's copies the text a character at a time,
 * which for the hub of 50,000 people takes seconds and half a gigabyte.
 */
export class WholeTextEncoderStream extends TransformStream<string, Uint8Array<ArrayBuffer>> {
  readonly encoding = 'utf-8';

  constructor() {
    const encoder = new TextEncoder();
    let waiting = '';
    super({
      transform(chunk, controller) {
        const text = waiting + chunk;
        const end = text.length - (FIRST_HALF_OF_PAIR.test(text.slice(-1)) ? 1 : 0);
        waiting = text.slice(end);
        if (end > 0) controller.enqueue(encoder.encode(text.slice(0, end)));
      },
      flush(controller) {
        if (waiting) controller.enqueue(encoder.encode(waiting));
      },
    });
  }
}
