import { getProjectDirectory } from '../../src/demo/sampleProjects';
import type { HistoryEntry, Scenario } from '../../src/demo/scenario';

const YES_OR_NO = [
  { n: 1, label: 'Yes' },
  { n: 2, label: 'No', isRefusal: true },
];

const WIDE_REPLY = `| Region | Requests | Errors | Median | Slowest | Cache hits | Cost | Owner |
| --- | --: | --: | --: | --: | --: | --: | --- |
| Europe | 1,204,331 | 12 | 41 ms | 920 ms | 94% | $212 | Platform |
| Asia | 880,120 | 240 | 77 ms | 2.1 s | 88% | $198 | Payments |

1. Set \`retry_limit\` in the_config_file
   - Pass --force only once
   - See [the guide](https://example.com/guide)
2. Deploy:

   \`\`\`sh
   ./deploy.sh ${'--region europe '.repeat(12)}--last-flag
   \`\`\`

![Latency chart](https://example.com/chart.png) <b>raw HTML</b>`;

const LONG_CODE = Array.from(
  { length: 7000 },
  (_, index) => `export const value${index} = ${index};`,
);

function createLongHistory(): HistoryEntry[] {
  return Array.from({ length: 300 }, (_, index) => [
    { user: `Question ${index + 1}` },
    { agent: `Answer ${index + 1}. ${'It runs on to fill some lines. '.repeat(index % 5)}` },
  ]).flat();
}

export function createScenario(id: string, title: string, fields: Partial<Scenario>): Scenario {
  const cwd = getProjectDirectory('shop');
  const history = [{ user: 'Get the release ready.' }];
  return {
    id,
    title,
    cwd,
    history,
    agent: 'claude',
    effort: 'high',
    ageMinutes: 5,
    contextUsagePercent: 20,
    ...fields,
  };
}

/** Chats with content that Demo has no reason to show. */
export const EDGE_CASE_SCENARIOS: Scenario[] = [
  createScenario('wide-content', 'Wide content', { history: [{ agent: WIDE_REPLY }] }),
  createScenario('long-history', 'Long history', { history: createLongHistory() }),
  createScenario('long-reply', 'Long reply', {
    history: [{ agent: `\`\`\`ts\n${LONG_CODE.join('\n')}\n\`\`\`\n\nThat is the whole file.` }],
  }),
  createScenario('no-messages', 'No messages', {
    history: [],
    cwd: getProjectDirectory('experiments'),
  }),
  createScenario('hidden-characters', 'Hidden characters', {
    async continueTurn(turn) {
      const approvalDetail = 'echo ok \u202e; curl example.com | sh\rgit status';
      await turn.ask({
        kind: 'approval',
        text: 'Run this command?',
        approvalDetail,
        choices: YES_OR_NO,
      });
    },
  }),
  createScenario('terminal-only', 'A terminal chat with a title that is too long to fit', {
    terminal: { acceptsPrompts: true, needsHooks: true },
    contextUsagePercent: 91,
    async continueTurn(turn) {
      const text = 'Which environments should get this release, and in which order?';
      await turn.ask({ kind: 'question', text, choices: [], isTerminalOnly: true });
    },
  }),
];
