import type { EffortLevel } from '@anthropic-ai/claude-agent-sdk/core';

const EFFORT_LEVELS: EffortLevel[] = ['low', 'medium', 'high', 'xhigh', 'max'];

export function parseEffortLevel(value: string | undefined): EffortLevel | undefined {
  return EFFORT_LEVELS.find(level => level === value);
}
