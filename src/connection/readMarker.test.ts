import { advanceTime, startConnectedApp } from '../../dev/jest/testApp';

async function startAppWithOpenChat() {
  const setup = await startConnectedApp();
  await setup.app.openChat(setup.chat);
  return setup;
}

test('marks a turn read when it ends on screen', async () => {
  const { app, computer, chat } = await startAppWithOpenChat();
  app.actions.showChat(chat);

  await computer.finishTurn();
  await advanceTime();

  expect(computer.getSession().state).toBe('idle');
});

test('leaves a chat unread while another screen covers it', async () => {
  const { app, computer, chat } = await startAppWithOpenChat();
  const hideChat = app.actions.showChat(chat);
  hideChat();

  await computer.finishTurn();
  await advanceTime();

  expect(computer.getSession().state).toBe('finished');
});

test('marks a turn that ended in the background only on returning', async () => {
  const { app, computer, chat } = await startAppWithOpenChat();
  app.actions.showChat(chat);
  app.services.lifecycle.setForeground(false);
  await computer.finishTurn();
  await advanceTime();
  expect(computer.getSession().state).toBe('finished');

  app.services.lifecycle.setForeground(true);
  await advanceTime();

  expect(computer.getSession().state).toBe('idle');
});
