import type { Session } from '../session';
import type { AgentAdapter } from './agentAdapter';
import type { StoredSession } from './sessionStore';

type PermissionModes = AgentAdapter['permissionModes'];

/** A mode that the adapter does not list counts as skipping approvals, so that the header shows it. */
export function describePermissionMode(
  permissionModes: PermissionModes,
  value: string,
): Pick<Session, 'permissionMode' | 'permissionModeLabel' | 'skipsApprovals'> {
  const mode = permissionModes.find(candidate => candidate.value === value);
  return {
    permissionMode: value,
    permissionModeLabel: mode?.label ?? value,
    skipsApprovals: mode?.skipsApprovals ?? true,
  };
}

/** A mode that skips approvals survives a resume only if the user chose it through a client. */
export function getResumePermissionMode(
  permissionModes: PermissionModes,
  session: StoredSession,
): string {
  const { permissionMode, skipsApprovals } = session.record;
  const isSafeToKeep = !skipsApprovals || permissionMode === session.chosenPermissionMode;
  return permissionMode !== undefined && isSafeToKeep ? permissionMode : permissionModes[0].value;
}
