import { hash } from 'node:crypto';
import canonicalize from 'canonicalize';

export const sha256 = (bytes: string | Uint8Array) => hash('sha256', bytes, 'base64url');

export const digest = (value: unknown) => sha256(canonicalize(value) ?? '');
