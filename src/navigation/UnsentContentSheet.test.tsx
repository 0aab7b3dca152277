import { screen, waitFor } from '@testing-library/react-native';
import { createFakeSshClient } from '../../dev/ssh/fakeSshClient';
import { createMemoryServices } from '../../dev/standIns/memoryServices';
import { typeDraft } from '../../dev/testing/chatDriver';
import { openChat, pressButton, renderApp } from '../../dev/testing/renderApp';
import { TestMenu } from '../../dev/testing/TestMenu';
import { createDemoHost, type DemoHost } from '../demo/demoHost';
import { ONBOARDING_COPY } from '../demo/scenarios/endedTurns';

const DRAFT_TEXT = 'Shorten page two';
const SHEET_TITLE = 'Your message wasn’t sent';

let host: DemoHost;
beforeEach(() => {
  host = createDemoHost({ chatScenarios: [ONBOARDING_COPY] });
});
afterEach(() => host.close());

async function deleteChatWithDraftOnHost() {
  const sshClient = createFakeSshClient({ createHost: () => host });
  const services = createMemoryServices({ sshClient, Menu: TestMenu });
  await renderApp({ seed: { hosts: ['studio'] }, services });
  await openChat(ONBOARDING_COPY.title);
  await screen.findByRole('button', { name: 'Copy reply' });
  await typeDraft(DRAFT_TEXT);

  await host.connect().client.deleteSession({ sessionId: ONBOARDING_COPY.id });
  await screen.findByText(SHEET_TITLE);
  return services;
}

test('the draft of a chat that was deleted elsewhere can be copied', async () => {
  const services = await deleteChatWithDraftOnHost();

  await pressButton('Copy text');

  expect(services.record.copiedTexts).toEqual([DRAFT_TEXT]);
});

test.each(['Copy text', 'Discard'])('"%s" closes the sheet', async label => {
  await deleteChatWithDraftOnHost();

  await pressButton(label);

  await waitFor(() => expect(screen.queryByText(SHEET_TITLE)).toBeNull());
});
