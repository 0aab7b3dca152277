import * as z from 'zod';
import { ompMessageSchema, toolArgumentsSchema } from '../conversation/ompMessages';
import { ompModelSchema } from '../ompModels';

export const helloSchema = z.object({
  type: z.literal('hello'),
  version: z.literal(1),
  pid: z.number(),
  cwd: z.string(),
  sessionId: z.string(),
  sessionFile: z.string(),
});

const approvalSchema = z.object({
  approvalId: z.string(),
  toolCallId: z.string(),
  toolName: z.string(),
  input: toolArgumentsSchema,
  reason: z.string().optional(),
  /** The label of the choice that approves the tool for the rest of the session, if OMP offers it. */
  prompt: z.object({ session: z.string().optional() }),
  answerable: z.boolean(),
});
export type ExtensionApproval = z.infer<typeof approvalSchema>;

const planReviewSchema = z.object({
  reviewId: z.string(),
  planContent: z.string(),
  options: z.array(z.object({ id: z.string(), label: z.string(), disabled: z.boolean() })),
});
export type PlanReview = z.infer<typeof planReviewSchema>;

export const extensionStateSchema = z.object({
  isRunning: z.boolean(),
  model: ompModelSchema.optional(),
  effort: z.string().optional(),
  approvalMode: z.string().optional(),
  approvals: z.array(approvalSchema),
  planReview: planReviewSchema.optional(),
});
export type ExtensionState = z.infer<typeof extensionStateSchema>;

export const extensionEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('turn_started') }),
  z.object({ type: z.literal('turn_ended') }),
  /** Precedes a block's deltas, so that the transcript's earlier lines are read before them. */
  z.object({ type: z.literal('text_start') }),
  z.object({ type: z.literal('text_delta'), timestamp: z.number(), text: z.string() }),
  z.object({ type: z.literal('user_message'), message: ompMessageSchema }),
  z.object({ type: z.literal('approval_requested'), approval: approvalSchema }),
  z.object({ type: z.literal('approval_resolved'), approvalId: z.string(), approved: z.boolean() }),
  z.object({ type: z.literal('plan_review_requested'), planReview: planReviewSchema }),
  z.object({
    type: z.literal('plan_review_resolved'),
    reviewId: z.string(),
    choice: z.string().optional(),
  }),
]);
export type ExtensionEvent = z.infer<typeof extensionEventSchema>;
