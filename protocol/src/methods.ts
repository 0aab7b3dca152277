import * as z from 'zod';
import { agentKindSchema, agentStatusSchema, modelSchema, slashCommandSchema } from './agents';
import { requestEventSchema, sessionEventSchema, textEventSchema } from './events';
import { resumableSessionSchema, sessionSchema } from './session';

const idSchema = z.string().min(1).max(200);
const seqSchema = z.number().int().nonnegative();
const emptySchema = z.object({});
const sessionParamsSchema = z.object({ sessionId: idSchema });
const seqResultSchema = z.object({ seq: z.number() });

const stepDetailSchema = z.object({
  output: z.string().optional(),
  /** A unified diff. */
  diff: z.string().optional(),
  isTruncated: z.boolean(),
});
export type StepDetail = z.infer<typeof stepDetailSchema>;

const changedFileSchema = z.object({
  /** Relative to the repository root. */
  path: z.string(),
  previousPath: z.string().optional(),
  status: z.enum(['modified', 'added', 'untracked', 'deleted', 'renamed', 'conflicted']),
  addedLineCount: z.number(),
  removedLineCount: z.number(),
  isBinary: z.boolean(),
});
export type ChangedFile = z.infer<typeof changedFileSchema>;

const messageSearchResultSchema = z.object({
  sessionId: z.string(),
  seq: z.number(),
  excerpt: z.string(),
  /** The match's position in `excerpt`, in UTF-16 code units. */
  matchIndex: z.number(),
  matchLength: z.number(),
  createdAt: z.string().optional(),
});
export type MessageSearchResult = z.infer<typeof messageSearchResultSchema>;

export const notificationConfigSchema = z.object({
  deviceId: idSchema,
  hostId: idSchema,
  platform: z.enum(['ios', 'android']),
  token: z.string().min(1).max(4096),
  /** iOS only; development builds receive through the APNs sandbox. Defaults to `production`. */
  apnsEnvironment: z.enum(['sandbox', 'production']).optional(),
  relayUrl: z.string(),
  mutedSessionIds: z.array(idSchema),
});
export type NotificationConfig = z.infer<typeof notificationConfigSchema>;

/** Every request of the protocol, with the schemas of its params and result. */
export const METHODS = {
  getHostInfo: {
    params: emptySchema,
    result: z.object({
      version: z.string(),
      hostname: z.string(),
      homeDirectory: z.string(),
      agents: z.array(z.object({ kind: agentKindSchema, status: agentStatusSchema })),
    }),
  },
  listSessions: { params: emptySchema, result: z.object({ sessions: z.array(sessionSchema) }) },
  createSession: {
    params: z.object({
      idempotencyKey: idSchema,
      agent: agentKindSchema,
      cwd: z.string().min(1),
      model: z.string().optional(),
      effort: z.string().optional(),
      permissionMode: z.string().optional(),
      shouldTrustDirectory: z.boolean().optional(),
    }),
    result: sessionSchema,
  },
  subscribeSession: {
    params: sessionParamsSchema.extend({ afterSeq: seqSchema }),
    result: z.object({
      events: z.array(sessionEventSchema),
      hasOlderEvents: z.boolean(),
      shouldResetCache: z.boolean(),
      pendingRequests: z.array(requestEventSchema),
      /** The messages that wait in the queue, including those older than the page. */
      queuedMessages: z.array(textEventSchema.extend({ isPaused: z.boolean() })),
      partialText: z.string(),
      /** `partialText` already contains every `textDelta` up to this `deltaIndex`. */
      deltaIndex: z.number(),
    }),
  },
  unsubscribeSession: { params: sessionParamsSchema, result: emptySchema },
  markSessionRead: { params: sessionParamsSchema, result: emptySchema },
  listEvents: {
    params: sessionParamsSchema.extend({
      afterSeq: seqSchema.optional(),
      beforeSeq: seqSchema.optional(),
      limit: z.number().int().positive().optional(),
    }),
    result: z.object({ events: z.array(sessionEventSchema), hasMoreEvents: z.boolean() }),
  },
  getStepDetail: {
    params: sessionParamsSchema.extend({ stepId: z.string() }),
    result: stepDetailSchema,
  },
  getApprovalDetail: {
    /** `offset` is the length of the text already held, in UTF-16 code units. */
    params: sessionParamsSchema.extend({
      requestSeq: seqSchema,
      offset: z.number().int().nonnegative(),
    }),
    result: z.object({ text: z.string(), hasMoreText: z.boolean() }),
  },
  sendMessage: {
    params: sessionParamsSchema.extend({
      messageId: idSchema,
      text: z.string(),
      attachments: z.array(z.string()).optional(),
    }),
    result: seqResultSchema,
  },
  withdrawMessage: {
    params: sessionParamsSchema.extend({ messageId: idSchema }),
    result: emptySchema,
  },
  resumeQueue: { params: sessionParamsSchema, result: emptySchema },
  answerRequest: {
    params: sessionParamsSchema.extend({
      requestSeq: seqSchema,
      /** An empty selection dismisses a picker. */
      selectedChoiceNumbers: z.array(z.number().int()),
      text: z.string().optional(),
      scope: z.enum(['session', 'default']).optional(),
    }),
    result: seqResultSchema,
  },
  interruptSession: { params: sessionParamsSchema, result: emptySchema },
  forceQuitSession: { params: sessionParamsSchema, result: emptySchema },
  deleteSession: { params: sessionParamsSchema, result: emptySchema },
  renameSession: {
    params: sessionParamsSchema.extend({ title: z.string().trim().min(1) }),
    result: emptySchema,
  },
  /** Ends the terminal process that holds the session, so that the next message resumes it. */
  takeOverSession: { params: sessionParamsSchema, result: emptySchema },
  /** Ends the daemon's use of the session and returns the command that opens it in a terminal. */
  releaseSession: {
    params: sessionParamsSchema,
    result: z.object({ executablePath: z.string(), args: z.array(z.string()), cwd: z.string() }),
  },
  listResumableSessions: {
    params: emptySchema,
    result: z.object({ sessions: z.array(resumableSessionSchema) }),
  },
  importSession: {
    params: z.object({
      agent: agentKindSchema,
      agentSessionId: idSchema,
      shouldTrustDirectory: z.boolean().optional(),
    }),
    result: sessionSchema,
  },
  listCommands: {
    params: sessionParamsSchema,
    result: z.object({ commands: z.array(slashCommandSchema) }),
  },
  listModels: {
    params: z.object({ agent: agentKindSchema }),
    result: z.object({ models: z.array(modelSchema) }),
  },
  listDirectory: {
    /** `path` is absolute or starts with `~`. Hidden directories are included. */
    params: z.object({ path: z.string().min(1) }),
    result: z.object({
      path: z.string(),
      entries: z.array(z.object({ name: z.string(), gitBranch: z.string().optional() })),
    }),
  },
  listChangedFiles: {
    params: sessionParamsSchema,
    result: z.object({
      repositoryState: z.enum(['ready', 'no_commits', 'not_repository']),
      /** Absent when HEAD is detached. */
      branch: z.string().optional(),
      files: z.array(changedFileSchema),
      isTruncated: z.boolean(),
    }),
  },
  getFileDiff: {
    params: sessionParamsSchema.extend({ path: z.string().min(1) }),
    result: z.object({
      diff: z.string(),
      isBinary: z.boolean(),
      isTruncated: z.boolean(),
      /** `path` relative to the session's `cwd`, as the agent needs it. Defaults to `path`. */
      cwdRelativePath: z.string().optional(),
    }),
  },
  searchMessages: {
    params: z.object({ query: z.string().min(1) }),
    result: z.object({ results: z.array(messageSearchResultSchema) }),
  },
  /** Reads git's index, so that the first `searchFiles` answers at once. */
  prefetchFiles: { params: sessionParamsSchema, result: emptySchema },
  searchFiles: {
    params: sessionParamsSchema.extend({ query: z.string() }),
    result: z.object({
      /** Relative to the session's `cwd`, best match first. */
      paths: z.array(z.string()),
      /** True when only the prefetched files were searched. The same request then returns the rest. */
      isPartial: z.boolean().optional(),
    }),
  },
  setNotificationConfig: { params: notificationConfigSchema, result: emptySchema },
  removeNotificationConfig: { params: z.object({ deviceId: idSchema }), result: emptySchema },
} as const;

export type MethodName = keyof typeof METHODS;
export type MethodParams<Name extends MethodName> = z.infer<(typeof METHODS)[Name]['params']>;
export type MethodResult<Name extends MethodName> = z.infer<(typeof METHODS)[Name]['result']>;

export const METHOD_NAMES = Object.keys(METHODS) as MethodName[];

/** The host's side of the protocol: one function for each request. */
export type RequestHandlers = {
  [Name in MethodName]: (
    params: MethodParams<Name>,
  ) => MethodResult<Name> | Promise<MethodResult<Name>>;
};

export const hostNotificationSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('sessionChanged'), params: z.object({ session: sessionSchema }) }),
  z.object({ method: z.literal('sessionRemoved'), params: sessionParamsSchema }),
  z.object({
    method: z.literal('eventAppended'),
    params: sessionParamsSchema.extend({ event: sessionEventSchema }),
  }),
  z.object({
    method: z.literal('textDelta'),
    params: sessionParamsSchema.extend({ text: z.string(), deltaIndex: z.number() }),
  }),
]);
export type HostNotification = z.infer<typeof hostNotificationSchema>;
