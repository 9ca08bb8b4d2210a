import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function expandIpv6Groups(ipAddress) {
  const [head, tail = []] = ipAddress
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeros = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].map(group => parseInt(group, 16));
}

/** One subscriber controls a whole IPv6 /64, so the prefix identifies the caller. */
export function getCallerKey(ipAddress) {
  const isNativeIpv6 = isIPv6(ipAddress) && !ipAddress.includes('.');
  return isNativeIpv6
    ? expandIpv6Groups(ipAddress).slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : ipAddress;
}
