import { lookup as systemLookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';

// IPv6 addresses that the internet routes. Outside it are forms that wrap an IPv4 address, such as ::127.0.0.1.
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

const isWithin = (address, range) => address.kind() === range[0].kind() && address.match(range);

function rangeOf(text) {
  if (ipaddr.isValidCIDR(text)) return ipaddr.parseCIDR(text);
  if (ipaddr.isValid(text)) return ipaddr.parseCIDR(`${text}/${text.includes(':') ? 128 : 32}`);
  throw new Error(`ALLOW_PRIVATE_ADDRESSES must list addresses or ranges, such as 192.168.1.0/24, and has "${text}".`);
}

export const rangesOf = (list = '') =>
  list
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(rangeOf);

export function mayCall(text, allowedRanges = []) {
  const address = ipaddr.process(text);
  const isPublic = address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
  return isPublic || allowedRanges.some((range) => isWithin(address, range));
}

const refusal = (problem, host) => Object.assign(new Error(`${host}: ${problem}`), { problem });

// Every host that a user typed goes through here, each time that it is called. Connect to the address that comes
// back and never to the name again, which could answer differently. A refusal's `problem` is `unknownHost` or
// `privateAddress`.
export function createAddressGuard({ allowedAddresses }, { lookup = systemLookup } = {}) {
  const allowedRanges = rangesOf(allowedAddresses);

  async function resolve(host) {
    const name = host.replace(/^\[(.*)\]$/, '$1');
    const found = await lookup(name, { all: true }).catch(() => []);
    if (found.length === 0) throw refusal('unknownHost', host);
    // Many servers have no route for IPv6.
    const callable = found.filter(({ address }) => mayCall(address, allowedRanges)).sort((a, b) => a.family - b.family);
    if (callable.length === 0) throw refusal('privateAddress', host);
    return callable[0];
  }

  return {
    // → { address, family }
    resolve,
    // Options for net.connect, tls.connect or http(s).request to this host, which keep its name for the certificate
    // and the Host header. Follow no redirect, and share no agent with unguarded calls.
    async optionsFor(host) {
      const checked = await resolve(host);
      return {
        lookup: (name, { all }, answer) =>
          process.nextTick(answer, null, ...(all ? [[checked]] : [checked.address, checked.family])),
      };
    },
  };
}
