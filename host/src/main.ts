import { createAgentAdapter } from './agents/agentModules';
import { runCli } from './cli/runCli';

await runCli({ entryPath: import.meta.filename, createAdapter: createAgentAdapter });
