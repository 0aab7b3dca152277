import type { ModelInfo } from '@anthropic-ai/claude-agent-sdk/core';
import type { Model } from '@porthole/protocol';

/** The row that follows Claude Code's recommendation. It repeats one of the other rows. */
const DEFAULT_ROW_VALUE = 'default';

const MODEL_ID_PATTERN = /^claude-([a-z]+)-(\d+)(?:-(\d{1,2}))?(?:-\d{8})?$/;

/** Returns "Opus 5.6" for `claude-opus-5-6`, and `undefined` for an id of another form. */
export function formatModelId(modelId: string): string | undefined {
  const [, family, major, minor] = MODEL_ID_PATTERN.exec(modelId) ?? [];
  if (!family) return undefined;
  const version = minor ? `${major}.${minor}` : major;
  return `${family.charAt(0).toUpperCase()}${family.slice(1)} ${version}`;
}

function listDistinctRows(rows: ModelInfo[]): ModelInfo[] {
  const isRepeated = (row: ModelInfo) =>
    rows.some(other => other !== row && other.resolvedModel === row.resolvedModel);
  return rows.filter(row => row.value !== DEFAULT_ROW_VALUE || !isRepeated(row));
}

/** Finds the row for `name`, which is an alias such as `opus` or a full model id. */
export function findModelRow(rows: ModelInfo[], name: string): ModelInfo | undefined {
  const modelId = rows.find(row => row.value === name)?.resolvedModel ?? name;
  const distinctRows = listDistinctRows(rows);
  return (
    distinctRows.find(row => row.value === name) ??
    distinctRows.find(row => row.resolvedModel === modelId)
  );
}

export function getModelLabel(row: ModelInfo): string {
  return formatModelId(row.resolvedModel ?? '') ?? row.displayName;
}

export function convertModelRows(rows: ModelInfo[], defaultName = DEFAULT_ROW_VALUE): Model[] {
  const defaultRow = findModelRow(rows, defaultName);
  return listDistinctRows(rows).map(row => {
    const label = getModelLabel(row);
    return {
      value: row.value,
      label,
      description: row.description.replace(`${label} · `, ''),
      effortLevels: row.supportedEffortLevels ?? [],
      isDefault: row === defaultRow,
    };
  });
}
