import { z } from 'zod';

/** What a notification carries from the computer to the phone. */
export const pushPayloadSchema = z.object({
  hostId: z.string(),
  chatId: z.string(),
  title: z.string(),
  text: z.string(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** The identifier under which a newer notification for a chat replaces the older one on the device. */
export function getNotificationId({ chatId }: Pick<PushPayload, 'chatId'>): string {
  return `chat-${chatId}`;
}

const LOOPBACK_HTTP_PATTERN =
  /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d{1,5})?(\/[^\s?#]*)?$/i;
const HTTPS_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** True for an HTTPS address, or an HTTP address on the computer's loopback interface. */
export function isAllowedRelayUrl(relayUrl: string): boolean {
  return HTTPS_PATTERN.test(relayUrl) || LOOPBACK_HTTP_PATTERN.test(relayUrl);
}
