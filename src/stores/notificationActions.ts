import { updateEntry } from '../storage/recordStore';
import type { NotificationActions } from './appActions';
import type { AppModules } from './appModules';

export function createNotificationActions(modules: AppModules): NotificationActions {
  const { data, pushRegistration, router } = modules;
  return {
    requestNotificationAccess: pushRegistration.requestAccess,
    setNotificationsEnabled(hostId, notificationsEnabled) {
      updateEntry(data.hosts, hostId, { notificationsEnabled });
      void pushRegistration.syncHost(hostId);
    },
    clearNavigationIntent: () => router.navigation.setState({ intent: undefined }),
  };
}
