import { formatPairingLink, parsePairingLink } from '@porthole/protocol';

const PAIRING = {
  name: 'Studio & café + 2',
  address: 'fd7a::1',
  port: 22,
  username: 'me',
  fingerprints: [`SHA256:${'a+/'.repeat(14)}a`],
};
// The computer formats links with Node's URLSearchParams.
const LINK = formatPairingLink(PAIRING);

describe("with React Native's URLSearchParams", () => {
  const { URLSearchParams } = jest.requireActual('react-native/Libraries/Blob/URLSearchParams');

  beforeAll(() => Object.assign(globalThis, { URLSearchParams }));

  test("parses the computer's link", () => {
    expect(parsePairingLink(LINK)).toEqual(PAIRING);
  });

  test('reports a link with a malformed escape as invalid', () => {
    expect(parsePairingLink('porthole://add-host?name=100%')).toBeUndefined();
  });
});
