import { expect, test } from 'vitest';
import { chooseNetworkAddress } from './networkAddress';

function createInterface(address: string) {
  return [{ address, family: 'IPv4' as const, internal: address === '127.0.0.1' }];
}

test('prefers a Tailscale address', () => {
  expect(
    chooseNetworkAddress({
      en0: createInterface('192.168.1.20'),
      utun4: createInterface('100.101.102.103'),
    }),
  ).toBe('100.101.102.103');
});

test('skips loopback and container networks', () => {
  const interfaces = {
    lo: createInterface('127.0.0.1'),
    docker0: createInterface('172.17.0.1'),
    wlan0: createInterface('192.168.1.20'),
  };

  expect(chooseNetworkAddress(interfaces)).toBe('192.168.1.20');
});
