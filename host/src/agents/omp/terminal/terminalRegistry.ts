import { getErrorMessage } from '@porthole/protocol';
import type { AgentContext } from '../../agentContext';
import { watchPath } from '../../watchPath';
import { getExtensionSocketPath, getOmpDirectories } from '../ompDirectories';
import { type ExtensionConnection, ExtensionServer } from './extensionServer';
import { scanTerminals, type TerminalProcess } from './terminalProcesses';

export interface OpenTerminal extends TerminalProcess {
  /** Absent when the terminal runs without the extension. */
  connection?: ExtensionConnection;
}

/** Knows which sessions terminals have open. It watches and listens only while it has a subscriber. */
export class TerminalRegistry {
  private readonly listeners = new Set<() => void>();
  private server: ExtensionServer | undefined;
  private stopDirectoryWatchers: (() => void)[] = [];
  private stopTranscriptWatchers: (() => void)[] = [];

  constructor(private readonly context: AgentContext) {}

  async listTerminals(): Promise<OpenTerminal[]> {
    const { terminals } = await scanTerminals(getOmpDirectories(this.context));
    const connections = this.server?.listConnections() ?? [];
    const connectedPids = connections.map(({ terminal }) => terminal.identity.pid);
    return [
      ...connections.map(connection => ({ ...connection.terminal, connection })),
      ...terminals.filter(({ identity }) => !connectedPids.includes(identity.pid)),
    ];
  }

  async findTerminal(agentSessionId: string): Promise<OpenTerminal | undefined> {
    return (await this.listTerminals()).find(
      terminal => terminal.agentSessionId === agentSessionId,
    );
  }

  /** Calls `onChange` soon, and whenever the terminals may have changed. Returns the function that unsubscribes. */
  subscribe(onChange: () => void): () => void {
    if (this.listeners.size === 0) this.startWatching();
    this.listeners.add(onChange);
    this.handleChange();
    return () => {
      if (this.listeners.delete(onChange) && this.listeners.size === 0) this.stopWatching();
    };
  }

  private readonly logError = (error: unknown) =>
    this.context.logMessage(`omp terminals: ${getErrorMessage(error)}`);

  private readonly handleChange = () => void this.notifyListeners().catch(this.logError);

  /** Watches first and notifies second, so that a listener's own scan misses no change. */
  private async notifyListeners(): Promise<void> {
    const { unconfirmedTranscriptPaths } = await scanTerminals(getOmpDirectories(this.context));
    if (this.listeners.size === 0) return;
    this.stopTranscriptWatchers.forEach(stopWatcher => stopWatcher());
    this.stopTranscriptWatchers = this.watchPaths(unconfirmedTranscriptPaths);
    this.listeners.forEach(listener => listener());
  }

  private watchPaths(paths: string[]): (() => void)[] {
    return paths.map(path => watchPath(path, this.handleChange, this.logError));
  }

  private startWatching(): void {
    const { processMarkers, breadcrumbs } = getOmpDirectories(this.context);
    this.stopDirectoryWatchers = this.watchPaths([processMarkers, breadcrumbs]);
    this.server = new ExtensionServer(getExtensionSocketPath(this.context), {
      onChange: this.handleChange,
      onError: this.logError,
    });
  }

  private stopWatching(): void {
    [...this.stopDirectoryWatchers, ...this.stopTranscriptWatchers].forEach(stopWatcher =>
      stopWatcher(),
    );
    this.server?.close();
    this.server = undefined;
  }
}
