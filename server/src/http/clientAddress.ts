import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import type { AppEnvironment } from './environment.ts';

/** Some load balancers append the port: `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
function removePort(address: string): string {
  return address.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
}

/**
 * Returns the caller's address as a rate limit key. Each trusted proxy appends one entry to
 * `X-Forwarded-For`; earlier entries come from the caller and are ignored. An IPv6 address is
 * reduced to its /64 network, because one subscriber can use every address in it.
 */
export function getClientAddress(
  context: Pick<Context<AppEnvironment>, 'env' | 'req' | 'var'>,
): string {
  const { trustedProxyCount } = context.var.dependencies.config;
  const addresses = [
    ...(context.req.header('X-Forwarded-For')?.split(',') ?? []),
    context.env.incoming.socket.remoteAddress ?? '',
  ];
  const clientAddress = addresses
    .slice(-(trustedProxyCount + 1))
    .map(address => removePort(address.trim()))
    .find(address => ipaddr.isValid(address));
  if (clientAddress === undefined) {
    // The socket has no address after the caller disconnects.
    return 'unknown';
  }
  const parsedAddress = ipaddr.process(clientAddress);
  return parsedAddress.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${clientAddress}/64`).toString()
    : parsedAddress.toString();
}
