import { existsSync } from 'node:fs';
import { getErrorMessage, type NotificationConfig } from '@porthole/protocol';
import type { Installation } from '../installation';
import { RegistrationStore } from '../notifications/registrationStore';
import { describeRequestError, fetchRelayHealth } from '../notifications/relayClient';
import { openDatabase } from '../storage/database';
import type { CheckResult } from './doctorChecks';

const CHECK_NAME = 'Push relay';

const MISSING_CREDENTIALS = {
  ios: { description: 'Apple key', remedy: 'Set the relay’s APNS_ variables and restart it.' },
  android: {
    description: 'Firebase key',
    remedy: 'Set the relay’s FCM_SERVICE_ACCOUNT_FILE and restart it.',
  },
};

function readRegistrations(databasePath: string): NotificationConfig[] {
  if (!existsSync(databasePath)) return [];
  const database = openDatabase(databasePath);
  try {
    return new RegistrationStore(database).listRegistrations();
  } finally {
    database.close();
  }
}

async function checkRelay(
  relayUrl: string,
  registrations: NotificationConfig[],
): Promise<CheckResult> {
  try {
    const { platforms } = await fetchRelayHealth(relayUrl);
    const unservedDevice = registrations.find(
      device => device.relayUrl === relayUrl && !platforms.includes(device.platform),
    );
    if (!unservedDevice) return { name: CHECK_NAME, status: 'passed', detail: relayUrl };
    const { description, remedy } = MISSING_CREDENTIALS[unservedDevice.platform];
    return {
      name: CHECK_NAME,
      status: 'failed',
      detail: `${relayUrl} has no ${description}`,
      remedy,
    };
  } catch (error) {
    return {
      name: CHECK_NAME,
      status: 'failed',
      detail: `No relay at ${relayUrl} (${describeRequestError(error)})`,
      remedy: 'Start it with “npm start -w relay”, or correct its address in the app’s Settings.',
    };
  }
}

/** Checks each relay that a registered device has named. */
export async function checkRelays({ databasePath }: Installation): Promise<CheckResult[]> {
  let registrations: NotificationConfig[];
  try {
    registrations = readRegistrations(databasePath);
  } catch (error) {
    const remedy = 'Fix the session manager first.';
    return [{ name: CHECK_NAME, status: 'failed', detail: getErrorMessage(error), remedy }];
  }

  if (registrations.length === 0) {
    const remedy = 'To get notifications, turn them on for this computer in the app.';
    return [{ name: CHECK_NAME, status: 'optional', detail: 'No device is registered', remedy }];
  }
  const relayUrls = new Set(registrations.map(({ relayUrl }) => relayUrl));
  return Promise.all([...relayUrls].map(relayUrl => checkRelay(relayUrl, registrations)));
}
