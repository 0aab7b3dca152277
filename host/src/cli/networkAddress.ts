import type { NetworkInterfaceInfo } from 'node:os';

/** Tailscale assigns addresses from 100.64.0.0/10. */
const TAILSCALE_ADDRESS_PATTERN = /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\./;

/** A phone cannot reach the networks of containers and virtual machines. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|podman|lxd|lxc)/;

type InterfaceAddress = Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>;

export function isTailscaleAddress(address: string): boolean {
  return TAILSCALE_ADDRESS_PATTERN.test(address);
}

/** Returns the IPv4 address that a phone is most likely to reach: a Tailscale one, else the local network's. */
export function chooseNetworkAddress(
  interfaces: Record<string, InterfaceAddress[] | undefined>,
): string | undefined {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, interfaceAddresses = []]) => interfaceAddresses)
    .filter(
      ({ family, internal, address }) =>
        family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    )
    .map(({ address }) => address);
  return addresses.find(isTailscaleAddress) ?? addresses[0];
}
