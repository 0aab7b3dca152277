import { hostname, networkInterfaces, userInfo } from 'node:os';
import { formatPairingLink } from '@porthole/protocol';
import { renderUnicodeCompact } from 'uqr';
import { chooseNetworkAddress, isTailscaleAddress } from './networkAddress';
import { printResult } from './output';
import { getSshServerRemedy, scanSshServerKeys } from './sshServerKeys';
import { formatTable } from './terminalText';

const WHITE_ON_BLACK = '\x1b[97;40m';
const RESET_COLORS = '\x1b[0m';
const LOCAL_NETWORK_HINT =
  'To reach this computer from anywhere, put both devices on Tailscale and pair again.';

interface PairOptions {
  address?: string;
  port: number;
}

/** The colours are explicit because a light terminal theme would invert the code. */
function formatQrCode(text: string): string {
  const rows = renderUnicodeCompact(text, { border: 2 }).split('\n');
  return rows.map(row => `${WHITE_ON_BLACK}${row}${RESET_COLORS}\n`).join('');
}

/** Prints the link that fills the app's host editor. It holds no secret. */
export async function runPair({ address: givenAddress, port }: PairOptions): Promise<void> {
  const keys = await scanSshServerKeys(port);
  if (keys.length === 0)
    throw new Error(`No SSH server answers on port ${port}. ${getSshServerRemedy()}`);

  const address = givenAddress?.trim() || (chooseNetworkAddress(networkInterfaces()) ?? hostname());
  const [name = address] = hostname().split('.');
  const details = {
    name,
    address,
    port,
    username: userInfo().username,
    fingerprints: keys.map(key => key.fingerprint),
  };
  const link = formatPairingLink(details);

  const table = formatTable([
    ['Name', name],
    ['Address', address],
    ['Port', String(port)],
    ['Username', details.username],
    ...keys.map(({ type, fingerprint }) => [type, fingerprint]),
  ]);
  const hints = ['Scan the code with your phone’s camera to add this computer to Porthole.'];
  if (!givenAddress && !isTailscaleAddress(address)) hints.push(LOCAL_NETWORK_HINT);

  if (process.stdout.isTTY) process.stdout.write(`${formatQrCode(link)}\n`);
  printResult([{ ...details, link }], `${table}\n\n${hints.join('\n')}`);
}
