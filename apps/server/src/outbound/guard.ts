import { lookup as systemLookup } from 'node:dns';
import type { Agent } from 'node:http';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

const LOOKUP_TIMEOUT_MS = 2000;
/** Below the five seconds after which many servers close an idle connection. */
const IDLE_TIMEOUT_MS = 4000;
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

type TargetRefusal = 'not_https' | 'private_address';

/** Keeps requests to addresses that users supply away from the server's own network. */
export interface AddressGuard {
  /** For when an address is saved. It opens no connection, and lets a name pass that does not resolve yet. */
  refusalOf(url: string): Promise<TargetRefusal | null>;
  /** For `node:http(s)`, which follows no redirects. It checks what each connection resolves to, and throws for a refused scheme. */
  agentFor(url: string): Agent;
}

function isPublic(address: string): boolean {
  const parsed = ipaddr.parse(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

function addressesOf(host: string, lookup: LookupFunction): Promise<string[]> {
  return new Promise((resolve) => {
    setTimeout(resolve, LOOKUP_TIMEOUT_MS, []).unref();
    lookup(host, { all: true }, (_error, found) => {
      resolve(Array.isArray(found) ? found.map(({ address }) => address) : []);
    });
  });
}

export function createAddressGuard(allowPrivate: boolean, lookup: LookupFunction = systemLookup): AddressGuard {
  const options = { allowPrivateIPAddress: allowPrivate, keepAlive: true, timeout: IDLE_TIMEOUT_MS, lookup };
  const agents = new Map<string, Agent>([['https:', new RequestFilteringHttpsAgent(options)]]);
  if (allowPrivate) agents.set('http:', new RequestFilteringHttpAgent(options));

  return {
    async refusalOf(url) {
      const { protocol, hostname } = new URL(url);
      if (!agents.has(protocol)) return 'not_https';
      if (allowPrivate) return null;
      const host = hostname.replace(/^\[|]$/g, '');
      if (/(^|\.)localhost\.?$/.test(host)) return 'private_address';
      const addresses = ipaddr.isValid(host) ? [host] : await addressesOf(host, lookup);
      return addresses.every(isPublic) ? null : 'private_address';
    },
    agentFor(url) {
      const agent = agents.get(new URL(url).protocol);
      if (!agent) throw new Error('Only https addresses are allowed.');
      return agent;
    },
  };
}
