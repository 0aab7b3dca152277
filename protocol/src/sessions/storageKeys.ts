/** The keys under which a `SessionStore` holds deduplication entries and details. They are part of the stored format. */

export function getMessageKey(messageId: string): string {
  return `message:${messageId}`;
}

export function getSourceKey(sourceId: string): string {
  return `source:${sourceId}`;
}

export function getStepStatusKey(stepId: string, status: string): string {
  return `step:${stepId}:${status}`;
}

export function getStepDetailKey(stepId: string): string {
  return `step:${stepId}`;
}

export function getApprovalDetailKey(requestSeq: number): string {
  return `approval:${requestSeq}`;
}
