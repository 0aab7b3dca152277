import { createStore } from 'zustand/vanilla';
import { createAgentCatalog } from '../connection/agentCatalog';
import { createAttachments } from '../connection/attachments';
import { createConnectionPool } from '../connection/connectionPool';
import { isConnectionLoss } from '../connection/connectionState';
import { describeError } from '../connection/describeError';
import { createOpenChatRegistry } from '../connection/openChatRegistry';
import { createOutbox } from '../connection/outbox';
import { createReadMarker } from '../connection/readMarker';
import { createSessionListSync } from '../connection/sessionListSync';
import { createUserPrompts } from '../connection/userPrompts';
import { createNotificationRouter } from '../notifications/notificationRouter';
import { createPushRegistration } from '../notifications/pushRegistration';
import type { PlatformServices } from '../platform/platformServices';
import { createAppData } from '../storage/appData';
import { createDeletedChats } from './deletedChats';

/** Builds the modules below the screens, each from those before it. Nothing runs until `start`. */
export function createAppModules(services: PlatformServices) {
  const { lifecycle, pushChannel, images } = services;
  const backgroundError = createStore<{ message?: string }>(() => ({}));

  /** Shows a failure that no screen awaits. A lost connection already shows as the host's status. */
  function reportError(error: unknown): void {
    if (!isConnectionLoss(error)) backgroundError.setState({ message: describeError(error) });
  }

  const data = createAppData(services.storage, reportError);
  const prompts = createUserPrompts();
  const pool = createConnectionPool({ services, data, prompts });
  const shared = { data, pool, reportError };
  const sessionList = createSessionListSync(shared);
  const deletedChats = createDeletedChats({ data, sessionList, reportError });
  const agentCatalog = createAgentCatalog(shared);
  const openChats = createOpenChatRegistry({ ...shared, sessionList });
  const readMarker = createReadMarker({ ...shared, lifecycle, sessionList, openChats });
  const attachments = createAttachments({ ...shared, images });
  const outbox = createOutbox({ ...shared, attachments });
  const pushRegistration = createPushRegistration({ ...shared, services });
  const router = createNotificationRouter({ ...shared, pushChannel, sessionList, readMarker });

  openChats.onEventsReceived(outbox.acknowledgeEvents);

  return {
    ...shared,
    services,
    backgroundError,
    prompts,
    sessionList,
    deletedChats,
    agentCatalog,
    openChats,
    readMarker,
    attachments,
    outbox,
    pushRegistration,
    router,
  };
}
export type AppModules = ReturnType<typeof createAppModules>;
