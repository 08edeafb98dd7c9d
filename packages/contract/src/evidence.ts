import { PUNCH_TYPES } from '@timekeeping/rules';
import * as v from 'valibot';
import { ownPunches } from './own-punches.ts';
import { route } from './route.ts';

/** The `typ` in the header of each signed statement, so that one kind cannot pass for another. */
export const STATEMENTS = {
  receipt: 'timekeeping-receipt',
  lock: 'timekeeping-lock',
  manifest: 'timekeeping-manifest',
} as const;
export type StatementType = (typeof STATEMENTS)[keyof typeof STATEMENTS];

/** The latest entry of a chain, whose hash stands for all the entries before it. */
export const ChainHead = v.object({ seq: v.number(), hash: v.string() });
export type ChainHead = v.InferOutput<typeof ChainHead>;

const Timestamp = v.pipe(v.string(), v.isoTimestamp());

/** The payload of a receipt's JWS. */
export const Receipt = v.object({
  companyId: v.string(),
  personId: v.string(),
  punch: v.object({ id: v.string(), type: v.picklist(PUNCH_TYPES), time: Timestamp }),
  /** Of the person's chain, as this punch left it. */
  head: ChainHead,
  receivedAt: Timestamp,
});
export type Receipt = v.InferOutput<typeof Receipt>;

/** An Ed25519 JWK. Its `kid` is the public key itself, so a receipt can be checked with nothing but the receipt. */
export const SigningKey = v.object({
  kty: v.literal('OKP'),
  crv: v.literal('Ed25519'),
  x: v.string(),
  kid: v.string(),
});
export type SigningKey = v.InferOutput<typeof SigningKey>;

export const evidence = {
  ownPunches,
  keys: route(
    'GET',
    '/signing-keys',
    'The keys that this server signs or has signed with, the current one last',
  ).output(v.object({ keys: v.array(SigningKey) })),
};
