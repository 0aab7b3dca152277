import type {
  AgentKind,
  HostClient,
  MethodParams,
  ResumableSession,
  TextEvent,
} from '@porthole/protocol';
import type { ChatReference } from '../chat/chat';
import type { ConnectionTestReport } from '../connection/connectionTestReport';
import type { HostFormValues } from '../connection/hostForm';
import type { NotificationAccess } from '../notifications/pushRegistration';
import type { AgentDefaults, Settings } from '../storage/settings';

export interface SettingsActions {
  updateSettings(
    changes: Partial<
      Pick<Settings, 'appearance' | 'welcomeSeen' | 'isDemoVisible' | 'notificationNoticeSeen'>
    >,
  ): void;
  /** An `undefined` value returns to the agent's own default. */
  setAgentDefaults(agentKind: AgentKind, changes: AgentDefaults): void;
  /** Empty text restores the build's address. Throws when the address is not allowed. */
  setRelayUrl(text: string): void;
  /** Asks the connected hosts again which models `agentKind` offers. */
  refreshModels(agentKind: AgentKind): void;
  /** Deletes cached chats and messages. Drafts, unsent messages, pins and mutes stay. */
  clearCache(): Promise<void>;
}

export interface HostActions {
  /** Creates a host, or updates `hostId`, and connects. Resolves to its id. A bad key rejects with an `SshError`. */
  saveHost(values: HostFormValues, hostId?: string): Promise<string>;
  /** Also deletes the credential, the cached chats and, while connected, the push registration. */
  deleteHost(hostId: string): Promise<void>;
  /** Resolves to the value for the form's `publicKey`. The private half stays in memory until `saveHost`. */
  generateKey(): Promise<string>;
  /** Reports a failed stage through `onReport`. Like `saveHost`, it rejects when the key is bad. */
  testConnection(options: {
    values: HostFormValues;
    hostId: string | undefined;
    signal: AbortSignal;
    onReport(report: ConnectionTestReport): void;
  }): Promise<void>;
  reconnectHost(hostId: string): void;
  /** Asks a connected host again which agents it has. */
  refreshHostInfo(hostId: string): void;
  /** Opens the review for a host whose status is `needs_key_review` or `key_changed`. */
  reviewHostKey(hostId: string): void;
  answerHostKeyReview(isTrusted: boolean): void;
  /** `undefined` cancels the sign-in. */
  answerLoginPrompt(answers: string[] | undefined): void;
  dismissLoginBanner(): void;
  /** Throws `connection_closed` unless the host is connected. */
  getHostClient(hostId: string): HostClient;
}

export interface ChatActions {
  /** Polls every connected host and retries the unreachable ones. Never rejects. */
  refreshChats(): Promise<void>;
  /**
   * Repeating a call that failed creates no second chat. Rejects with `directory_not_trusted`, whose
   * `details.paths` names the files, until it is called with `shouldTrustDirectory`.
   */
  createChat(options: {
    hostId: string;
    agentKind: AgentKind;
    workingDirectory: string;
    shouldTrustDirectory?: boolean;
  }): Promise<ChatReference>;
  importChat(options: {
    hostId: string;
    session: ResumableSession;
    shouldTrustDirectory?: boolean;
  }): Promise<ChatReference>;
  setChatPinned(chat: ChatReference, isPinned: boolean): void;
  setChatMuted(chat: ChatReference, isMuted: boolean): void;
  renameChat(chat: ChatReference, title: string): Promise<void>;
  deleteChat(chat: ChatReference): Promise<void>;
  /** Closes the notice about a deleted chat's unsent content until the next launch. */
  dismissUnsentContent(chatKey: string): void;
  /** Removes everything that the device still holds of a deleted chat. */
  discardUnsentContent(chatKey: string): void;
  forceQuitChat(chat: ChatReference): Promise<void>;
  interruptChat(chat: ChatReference): Promise<void>;
  takeOverChat(chat: ChatReference): Promise<void>;
  withdrawMessage(chat: ChatReference, messageId: string): Promise<void>;
  resumeQueue(chat: ChatReference): Promise<void>;
}

export type RequestAnswer = Omit<MethodParams<'answerRequest'>, 'sessionId'>;

export interface TranscriptActions {
  /** Loads and follows a chat until the returned function is called. */
  openChat(chat: ChatReference, targetSeq?: number): () => void;
  /** Marks a chat as on screen until the returned function is called. */
  showChat(chat: ChatReference): () => void;
  /** The paging actions report a failure in `Transcript.errorMessage` and never reject. */
  loadOlderEvents(chat: ChatReference): Promise<void>;
  loadNewerEvents(chat: ChatReference): Promise<void>;
  /** Leaves the events around a search hit for the end of the chat. */
  showLatestEvents(chat: ChatReference): void;
  /** Subscribes again after a failure. */
  reloadChat(chat: ChatReference): void;
  /** For a picker, `scope: 'default'` also stores the value in Settings, and no choice dismisses it. */
  answerRequest(chat: ChatReference, answer: RequestAnswer): Promise<void>;
}

export interface ComposerActions {
  setDraftText(chat: ChatReference, text: string): void;
  appendDraftQuote(
    chat: ChatReference,
    quote: { path: string; lineNumber: number; text: string },
  ): void;
  /** Opens the photo library and adds the chosen images to the draft. */
  attachImages(chat: ChatReference): Promise<'picked' | 'cancelled' | 'denied'>;
  removeAttachment(chat: ChatReference, attachmentId: string): void;
  /** Moves the draft to the outbox. Rejects, keeping the draft, when it is past a limit. */
  sendDraft(chat: ChatReference): Promise<void>;
  /** Sends `text`, such as a slash command, and leaves the draft as it is. */
  sendText(chat: ChatReference, text: string): Promise<void>;
  /** Sends an unconfirmed message again, as a new message. */
  resendMessage(chat: ChatReference, message: TextEvent): Promise<void>;
  retryOutboxMessage(messageId: string): void;
  discardOutboxMessage(messageId: string): void;
  /** Resolves to a URI that `Image` can show: the local copy, or else the downloaded file. */
  loadAttachmentUri(hostId: string, remotePath: string): Promise<string>;
}

export interface NotificationActions {
  /** Asks for permission and registers the device. Rejects when the push service fails. */
  requestNotificationAccess(): Promise<NotificationAccess>;
  /** Applies a saved host's toggle. Call it with true only after access was `granted`. */
  setNotificationsEnabled(hostId: string, isEnabled: boolean): void;
  clearNavigationIntent(): void;
}

/** Everything that a screen can do. A rejection goes to `describeError` for the user's words. */
export interface AppActions
  extends
    SettingsActions,
    HostActions,
    ChatActions,
    TranscriptActions,
    ComposerActions,
    NotificationActions {
  dismissBackgroundError(): void;
}
