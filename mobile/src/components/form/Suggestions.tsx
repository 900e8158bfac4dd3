import { searchable } from '@sternlight/domain';
import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../Chips';
import { Row } from '../layout/Stack';

const MOST_SHOWN = 8;

interface Props {
  suggestions: readonly string[];
  typed: string;
  onPick: (suggestion: string) => void;
}

/** Likely texts to tap, narrowed by what has been typed. */
export function Suggestions({ suggestions, typed, onPick }: Props) {
  const find = useMemo(() => searchable([...new Set(suggestions)], String), [suggestions]);
  const shown = find(typed)
    .filter((suggestion) => suggestion.toLowerCase() !== typed.toLowerCase() && suggestion !== '')
    .slice(0, MOST_SHOWN);
  if (shown.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row gap="sm">
        {shown.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onPick(suggestion)} />
        ))}
      </Row>
    </ScrollView>
  );
}
