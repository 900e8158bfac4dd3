import { useState } from 'react';

interface Conversion<Value, Typed> {
  read: (typed: Typed) => Value | null;
  write: (value: Value | null) => Typed;
}

/**
 * Keeps what a person typed for as long as it stands for the form's value, so that "12," is not
 * rewritten under their fingers. A value set from elsewhere takes its place.
 */
export function useDraft<Value, Typed>(
  value: Value | null,
  setValue: (value: Value | null) => void,
  { read, write }: Conversion<Value, Typed>,
) {
  const [draft, setDraft] = useState<{ typed: Typed; value: Value | null }>();
  return {
    typed: draft && Object.is(draft.value, value) ? draft.typed : write(value),
    type: (typed: Typed) => {
      const next = read(typed);
      setDraft({ typed, value: next });
      setValue(next);
    },
    /** Shows the value in its usual spelling. */
    tidy: () => setDraft(undefined),
  };
}
