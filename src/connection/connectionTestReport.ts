import type { MethodResult } from '@porthole/protocol';

export type HostInfo = MethodResult<'getHostInfo'>;

export const CONNECTION_TEST_STAGES = [
  'reachable',
  'key',
  'sign_in',
  'session_manager',
  'agents',
] as const;
export type ConnectionTestStage = (typeof CONNECTION_TEST_STAGES)[number];

export interface ConnectionTestReport {
  /** The stage that is running or has failed, or the last one. Every earlier stage has passed. */
  stage: ConnectionTestStage;
  status: 'running' | 'passed' | 'failed';
  errorMessage?: string;
  /** The server's login banner, if it sent one. */
  banner?: string;
  /** Present once the session manager has listed its agents. */
  hostInfo?: HostInfo;
}
