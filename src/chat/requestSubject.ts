import type { InputRequest } from './composerIntent';
import { revealInvisibleCharacters } from './controlCharacters';

const MAX_SUBJECT_LENGTH = 120;

/** Returns the start of the command, or the path, that an approval is about. */
export function describeRequestSubject(request: InputRequest): string | undefined {
  if (request.kind !== 'approval' || request.approvalDetailType === 'plan') return undefined;
  const subject = request.approvalDetailType === 'diff' ? request.path : request.approvalDetail;
  return subject ? revealInvisibleCharacters(subject.slice(0, MAX_SUBJECT_LENGTH)) : undefined;
}
