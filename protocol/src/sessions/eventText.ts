import type { SessionEvent } from '../events';
import { takeUtf8Prefix } from '../utf8';

const MAX_SOURCE_BYTES = 8192;

/** Removes the Markdown markers that would show in a one-line preview or a notification. */
function removeMarkdownMarkers(markdown: string): string {
  return markdown.replace(/^(```.*|#{1,6} |> |[-*] )/gm, '').replace(/\*\*|`/g, '');
}

/** Returns what `event` says in plain words, for a preview or a notification, if it says anything. */
export function getEventPlainText(event: SessionEvent): string | undefined {
  switch (event.kind) {
    case 'approval':
      if (event.approvalDetailType === 'command') return `Run ${event.approvalDetail}?`;
      return event.text;
    case 'question':
      return event.text;
    case 'text':
      if (event.role === 'user') return event.text || 'Image';
      if (event.role === 'system') return event.severity === 'error' ? event.text : undefined;
      return event.isContinuation
        ? undefined
        : removeMarkdownMarkers(takeUtf8Prefix(event.text, MAX_SOURCE_BYTES)).trim();
    default:
      return undefined;
  }
}
