import fc from 'fast-check';
import { advanceTime, launchApp, startConnectedApp } from '../../dev/jest/testApp';
import { NO_FAULTS } from '../../dev/ssh/fakeSshClient';

const STEP_NAMES = [
  'sendMessage',
  'answerRequest',
  'requestApproval',
  'appendReplies',
  'finishTurn',
  'dropConnection',
  'dropResponses',
  'dropPackets',
  'restoreNetwork',
  'restartApp',
  'enterBackground',
  'enterForeground',
  'waitForRetry',
] as const;
type StepName = (typeof STEP_NAMES)[number];

async function startScenario() {
  const { app: firstApp, computer, chat } = await startConnectedApp();
  const { ssh } = firstApp;
  const sentTexts: string[] = [];
  let app = firstApp;
  await app.openChat(chat);
  await computer.emitUpdates();

  const steps: Record<StepName, () => unknown> = {
    sendMessage() {
      const text = `message ${sentTexts.length}`;
      sentTexts.push(text);
      return app.actions.sendText(chat, text);
    },
    answerRequest() {
      const requestSeq = app.getTranscript(chat).pendingRequests[0]?.seq ?? 0;
      // A refused or lost answer is part of the scenario.
      void Promise.allSettled([
        app.actions.answerRequest(chat, { requestSeq, selectedChoiceNumbers: [1] }),
      ]);
    },
    requestApproval: computer.requestApproval,
    appendReplies: () => computer.appendReplies(120),
    finishTurn: computer.finishTurn,
    dropConnection: ssh.dropConnections,
    dropResponses: () => ssh.setFaults({ isDroppingResponses: true }),
    dropPackets: () => ssh.setFaults({ isDroppingPackets: true }),
    restoreNetwork: () => ssh.setFaults(NO_FAULTS),
    async restartApp() {
      await advanceTime();
      app = await launchApp(await app.kill());
      await app.openChat(chat);
    },
    enterBackground: () => app.services.lifecycle.setForeground(false),
    enterForeground: () => app.services.lifecycle.setForeground(true),
    waitForRetry: () => advanceTime(2000),
  };
  return { steps, computer, chat, sentTexts, getApp: () => app };
}

test('ends with the host’s events after any mix of sends, answers, faults and restarts', async () => {
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...STEP_NAMES), fc.boolean()), {
    minLength: 10,
    maxLength: 30,
  });

  const property = fc.asyncProperty(stepsArbitrary, async plannedSteps => {
    const { steps, computer, chat, sentTexts, getApp } = await startScenario();
    for (const [stepName, shouldSettle] of plannedSteps) {
      await steps[stepName]();
      if (shouldSettle) await advanceTime();
    }
    steps.restoreNetwork();
    steps.enterForeground();
    await advanceTime(30_000);

    const hostEvents = computer.readEvents();
    const { events, pendingRequests } = getApp().getTranscript(chat);
    const snapshot = await computer.otherDevice.subscribeSession({
      sessionId: chat.chatId,
      afterSeq: 0,
    });
    const userTexts = hostEvents.flatMap(event =>
      event.kind === 'text' && event.role === 'user' ? [event.text] : [],
    );
    expect(events).toEqual(hostEvents.slice((events[0]?.seq ?? 1) - 1));
    expect(pendingRequests).toEqual(snapshot.pendingRequests);
    expect(userTexts).toEqual(sentTexts);
    expect(getApp().listOutboxMessages()).toEqual([]);
    await getApp().stop();
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
