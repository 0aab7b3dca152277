import * as z from 'zod';
import { notificationConfigSchema } from './methods';

/** The payload limit of both APNs and FCM. */
export const MAX_PUSH_PAYLOAD_BYTES = 4096;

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

export const RELAY_PUSH_PATH = '/v1/push';
export const RELAY_HEALTH_PATH = '/health';

const { hostId, platform, token, apnsEnvironment } = notificationConfigSchema.shape;

const relayPayloadSchema = pushPayloadSchema.extend({
  hostId,
  // The notification id travels in the apns-collapse-id header, which holds 64 bytes.
  chatId: z.string().regex(/^[\w-]{1,59}$/),
});

/** The body that the session manager posts to `RELAY_PUSH_PATH`. */
export const relayRequestSchema = z.discriminatedUnion('platform', [
  z.object({
    platform: z.literal('ios'),
    // An APNs token becomes part of a URL path.
    token: token.regex(/^[0-9a-f]+$/i),
    apnsEnvironment,
    payload: relayPayloadSchema,
  }),
  z.object({ platform: z.literal('android'), token, payload: relayPayloadSchema }),
]);
export type RelayRequest = z.infer<typeof relayRequestSchema>;

/** The body of every relay response whose status is 400 or above. It never quotes the request. */
export const relayErrorSchema = z.object({ code: z.string(), message: z.string() });
export type RelayError = z.infer<typeof relayErrorSchema>;

export const relayHealthSchema = z.object({
  status: z.literal('ok'),
  /** The platforms that the relay has credentials for. */
  platforms: z.array(platform),
});
export type RelayHealth = z.infer<typeof relayHealthSchema>;
