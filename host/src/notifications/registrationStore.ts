import {
  assertWithinLimit,
  HostError,
  isAllowedRelayUrl,
  type NotificationConfig,
  notificationConfigSchema,
} from '@porthole/protocol';
import type Database from 'better-sqlite3';
import { runWriteTransaction } from '../storage/writeTransaction';

const REGISTRATION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
export const MAX_DEVICE_COUNT = 32;

function assertAllowedRelayUrl(relayUrl: string): void {
  if (isAllowedRelayUrl(relayUrl) && URL.canParse(relayUrl)) return;
  throw new HostError(
    'invalid_request',
    `relayUrl must be an HTTPS address, or an HTTP address on loopback, received ${relayUrl}`,
  );
}

/** The devices that receive this computer's pushes, one registration for each. */
export class RegistrationStore {
  constructor(private readonly database: Database.Database) {}

  /** Returns the registrations that have not expired. */
  listRegistrations(): NotificationConfig[] {
    return this.database
      .prepare<[number], { json: string }>(
        'SELECT json FROM push_registrations WHERE expires_at_ms > ?',
      )
      .all(Date.now())
      .map(({ json }) => notificationConfigSchema.parse(JSON.parse(json)));
  }

  /** Adds or replaces the device's registration, which then lasts 30 days. */
  saveRegistration(config: NotificationConfig): void {
    assertAllowedRelayUrl(config.relayUrl);
    const nowMs = Date.now();
    runWriteTransaction(this.database, () => {
      this.database.prepare('DELETE FROM push_registrations WHERE expires_at_ms <= ?').run(nowMs);
      this.database
        .prepare('INSERT OR REPLACE INTO push_registrations VALUES (?, ?, ?, ?)')
        .run(
          config.deviceId,
          config.token,
          nowMs + REGISTRATION_LIFETIME_MS,
          JSON.stringify(config),
        );
      assertWithinLimit('registered devices', this.listRegistrations().length, MAX_DEVICE_COUNT);
    });
  }

  removeDevice(deviceId: string): void {
    runWriteTransaction(this.database, () => {
      this.database.prepare('DELETE FROM push_registrations WHERE device_id = ?').run(deviceId);
    });
  }

  /** A device that has registered another token since keeps its registration. */
  removeToken(token: string): void {
    runWriteTransaction(this.database, () => {
      this.database.prepare('DELETE FROM push_registrations WHERE token = ?').run(token);
    });
  }
}
