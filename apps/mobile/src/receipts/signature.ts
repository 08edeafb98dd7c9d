import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, utf8 } from '@scure/base';
import { Receipt, STATEMENTS } from '@timekeeping/contract';
import * as v from 'valibot';
import type { KeptReceipt } from './kept';

const Header = v.object({ alg: v.literal('EdDSA'), typ: v.literal(STATEMENTS.receipt), kid: v.string() });

const jsonIn = (part: string): unknown => JSON.parse(utf8.encode(base64urlnopad.decode(part)));

/** What a receipt says, unchecked. Null where it is no receipt. */
export function readReceipt(jws: string) {
  const [header = '', payload = '', signature = ''] = jws.split('.');
  try {
    const { kid } = v.parse(Header, jsonIn(header));
    const { personId, punch } = v.parse(Receipt, jsonIn(payload));
    const names = { punchId: punch.id, type: punch.type, at: Date.parse(punch.time) };
    return { kid, personId, names, signed: `${header}.${payload}`, signature };
  } catch {
    return null;
  }
}

/** A receipt under a key that the server does not own up to would prove nothing against it. */
export function isSound({ jws, punchId, type, at }: KeptReceipt, serverKeys: ReadonlySet<string>): boolean {
  const receipt = readReceipt(jws);
  if (!receipt || !serverKeys.has(receipt.kid)) return false;
  const { names, signature, signed, kid } = receipt;
  if (names.punchId !== punchId || names.type !== type || names.at !== at) return false;
  const { decode } = base64urlnopad;
  try {
    return ed25519.verify(decode(signature), utf8.decode(signed), decode(kid), { zip215: false });
  } catch {
    return false;
  }
}
