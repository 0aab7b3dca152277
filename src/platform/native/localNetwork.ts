import { PermissionsAndroid, Platform } from 'react-native';
import type { SshClient } from '../../ssh/sshClient';

const ANDROID_17_API_LEVEL = 37;

/**
 * Android 17 blocks local network addresses until the user allows them; iOS asks by itself.
 * A refusal does not cancel the connection, since a VPN or internet address still works.
 */
export function addLocalNetworkRequest(sshClient: SshClient): SshClient {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL) return sshClient;

  // One request for each launch: a request pauses the activity, and resuming triggers a reconnect.
  let permissionRequest: Promise<unknown> | undefined;
  return {
    ...sshClient,
    async connect(options) {
      permissionRequest ??= PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
      );
      // The request rejects when no activity is attached, which must not fail every later attempt.
      await permissionRequest.catch(() => (permissionRequest = undefined));
      return sshClient.connect(options);
    },
  };
}
