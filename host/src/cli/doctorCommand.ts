import type { Installation } from '../installation';
import {
  checkDaemonAndAgents,
  checkLauncher,
  type CheckResult,
  checkSshServer,
} from './doctorChecks';
import { checkRelays } from './doctorRelayCheck';
import { EXIT_FAILURE } from './exitCodes';
import { printResult } from './output';
import { formatTable } from './terminalText';

const STATUS_MARKS: Record<CheckResult['status'], string> = {
  passed: '✓',
  optional: '-',
  failed: '✗',
};

function formatResultRows({ name, status, detail, remedy }: CheckResult): string[][] {
  const resultRow = [STATUS_MARKS[status], name, detail];
  return remedy ? [resultRow, ['', '', remedy]] : [resultRow];
}

export async function runDoctor(
  installation: Installation,
  { port }: { port: number },
): Promise<void> {
  const results = [
    await checkSshServer(port),
    await checkLauncher(installation),
    ...(await checkDaemonAndAgents(installation)),
    ...(await checkRelays(installation)),
  ];

  const hasFailure = results.some(({ status }) => status === 'failed');
  if (hasFailure) process.exitCode = EXIT_FAILURE;
  const summary = hasFailure
    ? 'Fix what is marked ✗, then run this again.'
    : 'This computer is ready for the app.';
  printResult(results, `${formatTable(results.flatMap(formatResultRows))}\n\n${summary}`);
}
