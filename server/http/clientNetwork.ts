import ipaddr from 'ipaddr.js';

/** The rate-limit subject of a client: its IPv4 address, or the /64 that an IPv6 client controls. */
export function getClientNetwork(ip: string): string {
  // A proxy can forward any text, and a closed connection has no address.
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
