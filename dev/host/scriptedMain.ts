import { runCli } from '../../host/src/cli/runCli';

// The real command line and daemon, with the scripted agent in place of all three agents.
await runCli({
  entryPath: import.meta.filename,
  createAdapter: async kind => (await import('./testScript')).createTestAdapter(kind),
});
