import type { InputRequest } from './composerIntent';
import { revealInvisibleCharacters } from './controlCharacters';

const MAX_SUBJECT_LENGTH = 120;

/** Returns the start of the command, or the path, that an approval is about, unless its text names it. */
export function describeRequestSubject(request: InputRequest): string | undefined {
  if (request.kind !== 'approval' || request.approvalDetailType === 'plan') return undefined;
  const isDiff = request.approvalDetailType === 'diff';
  if (isDiff && request.text.includes(request.path ?? '')) return undefined;
  const subject = isDiff ? request.path : request.approvalDetail;
  return subject ? revealInvisibleCharacters(subject.slice(0, MAX_SUBJECT_LENGTH)) : undefined;
}
