import type { AgentKind } from '@porthole/protocol';
import type { AgentAdapter } from '@porthole/protocol/sessions';
import type { Installation } from '../installation';
import type { AgentContext } from './agentContext';
import { getOwnEnvironment, loadLoginEnvironment } from './loginEnvironment';

/** The first call of `loadContext` runs the user's login shell, which can take seconds. */
export type CreateAdapter = (
  kind: AgentKind,
  loadContext: () => Promise<AgentContext>,
) => Promise<AgentAdapter>;

export function createAgentContext(
  { homeDirectory, stateDirectory, launcherPath }: Installation,
  environment: AgentContext['environment'],
  logMessage: AgentContext['logMessage'],
): AgentContext {
  return { environment, homeDirectory, stateDirectory, launcherPath, logMessage };
}

/** Returns a function that loads the context on its first call. */
export function createContextLoader(
  installation: Installation,
  logMessage: AgentContext['logMessage'],
): () => Promise<AgentContext> {
  let context: Promise<AgentContext> | undefined;
  return () => {
    context ??= loadLoginEnvironment(installation, getOwnEnvironment(), logMessage).then(
      environment => createAgentContext(installation, environment, logMessage),
    );
    return context;
  };
}

/** Returns a function that creates each kind's adapter on first use. */
export function createAdapterLoader(
  createAdapter: (kind: AgentKind) => Promise<AgentAdapter>,
): (kind: AgentKind) => Promise<AgentAdapter> {
  const adapters = new Map<AgentKind, Promise<AgentAdapter>>();
  return kind => {
    const adapter = adapters.get(kind) ?? createAdapter(kind);
    adapters.set(kind, adapter);
    return adapter;
  };
}
