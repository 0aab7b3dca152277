import { classifyLaunchFailure } from './launchFailure';

const LAUNCHER = '/home/dev/.porthole/bin/porthole';

test.each([
  ['bash', 127, `bash: line 1: ${LAUNCHER}: No such file or directory`],
  ['dash', 127, `sh: 1: ${LAUNCHER}: not found`],
  ['zsh', 127, `zsh:1: no such file or directory: ${LAUNCHER}`],
  ['fish', 127, `fish: Unknown command: ${LAUNCHER}`],
  ['tcsh', 1, `${LAUNCHER}: Command not found.`],
  ['Node', 1, "Error: Cannot find module '/home/dev/porthole/host/dist/porthole.js'"],
])('recognizes a missing session manager in the output of %s', (_program, exitCode, stderr) => {
  expect(classifyLaunchFailure(exitCode, stderr).status).toBe('session_manager_missing');
});

test.each([
  ['removed, under dash', 127, `${LAUNCHER}: 2: exec: /opt/node/bin/node: not found`],
  ['removed, under bash', 126, `${LAUNCHER}: line 2: /opt/node/bin/node: No such file`],
  ['upgraded', 1, 'compiled against a different Node.js version using NODE_MODULE_VERSION 115'],
])('recognizes a Node that was %s', (_cause, exitCode, stderr) => {
  expect(classifyLaunchFailure(exitCode, stderr).status).toBe('node_missing');
});

test('passes on the last line of any other failure', () => {
  expect(classifyLaunchFailure(1, 'Welcome back\nThe disk is full.\n')).toEqual({
    status: 'session_manager_failed',
    errorOutput: 'The disk is full.',
  });
});

test('treats a channel that ends without an exit code as a lost connection', () => {
  expect(classifyLaunchFailure(undefined, '').status).toBe('disconnected');
});
