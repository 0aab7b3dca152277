import { isAllowedRelayUrl } from '@porthole/protocol';
import { expect, test } from 'vitest';
import { relayUrl } from '../../app.json';

test("the build's relay address is empty or one that a host accepts", () => {
  expect(relayUrl).toSatisfy(url => url === '' || isAllowedRelayUrl(url));
});
