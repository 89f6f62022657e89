import {ChipRow} from './ChipRow';
import {FilterChip} from './FilterChip';

const MAX_SUGGESTION_COUNT = 8;

/** Offers texts that are already in use for the field above. */
export function SuggestionChips({suggestions, value, onChange}) {
  return (
    <ChipRow>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(suggestion => (
        <FilterChip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => onChange(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
