import type { PlatformServices } from '../platform/platformServices';
import type { AppActions } from './appActions';
import { createAppLifecycle } from './appLifecycle';
import { createAppModules } from './appModules';
import { createChatActions } from './chatActions';
import { createComposerActions } from './composerActions';
import { createHostActions } from './hostActions';
import { createNotificationActions } from './notificationActions';
import { createSettingsActions } from './settingsActions';
import { createTranscriptActions } from './transcriptActions';

/** Builds the app's stores and actions. It imports no React, so it also runs under plain Node. */
export function createAppStores(services: PlatformServices) {
  const modules = createAppModules(services);
  const { data, prompts, openChats, backgroundError } = modules;

  const actions: AppActions = {
    ...createSettingsActions(modules),
    ...createHostActions(modules),
    ...createChatActions(modules),
    ...createTranscriptActions(modules),
    ...createComposerActions(modules),
    ...createNotificationActions(modules),
    dismissBackgroundError: () => backgroundError.setState({ message: undefined }),
  };

  return {
    ...createAppLifecycle(modules),
    services,
    actions,
    settings: data.settings,
    hosts: data.hosts,
    hostInfos: data.hostInfos,
    models: data.models,
    sessions: data.sessions,
    chatPreferences: data.chatPreferences,
    drafts: data.drafts,
    outbox: data.outbox,
    unsentContents: modules.deletedChats.unsentContents,
    messageIndex: data.messageIndex,
    connections: modules.pool.states,
    transcripts: openChats.transcripts,
    partialTexts: openChats.partialTexts,
    uploadProgress: modules.attachments.uploadProgress,
    keyReviews: prompts.keyReviews.store,
    loginPrompts: prompts.loginPrompts.store,
    loginBanners: prompts.loginBanners.store,
    notificationPermission: modules.pushRegistration.permission,
    navigation: modules.router.navigation,
    backgroundError,
  };
}
export type AppStores = ReturnType<typeof createAppStores>;
