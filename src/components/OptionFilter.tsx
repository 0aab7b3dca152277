import { TextField } from './TextField';

/** An agent with several providers offers hundreds of models. A longer list gets a filter. */
export const MAX_VISIBLE_OPTION_COUNT = 20;

interface OptionFilterProps {
  optionCount: number;
  visibleOptionCount: number;
  onQueryChange(query: string): void;
}

/**
 * The filter above the options of a `Sheet`. It is uncontrolled: a value from outside the sheet's
 * portal arrives one render late, which resets the native text and ends an IME composition.
 */
export function OptionFilter({
  optionCount,
  visibleOptionCount,
  onQueryChange,
}: OptionFilterProps) {
  if (optionCount <= MAX_VISIBLE_OPTION_COUNT) return null;
  return (
    <TextField
      label="Filter"
      hint={`Showing ${visibleOptionCount} of ${optionCount}`}
      onChangeText={onQueryChange}
    />
  );
}
