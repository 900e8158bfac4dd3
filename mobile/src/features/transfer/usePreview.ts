import {
  previewOf,
  type Choices,
  type Corrections,
  type Layout,
  type Line,
  type Register,
} from '@sternlight/domain/transfer';
import { useMemo, useState } from 'react';
import type { OpenedFile } from './spreadsheets';

export const OUTCOMES = ['problem', 'update', 'add', 'skip', 'same'] as const;

/** What needs a look comes first: problems, then remarks on records that exist already. */
function rankOf({ outcome, existing, notes, clears }: Line): number {
  if (clears || (existing && notes.length > 0)) return 0.5;
  return OUTCOMES.indexOf(outcome);
}

/** A file's preview, which follows both the person's choices and the register as it syncs. */
export function usePreview(register: Register | undefined, { sheets, layouts }: OpenedFile) {
  const [made, setMade] = useState<Partial<Choices>>({});
  const choices = useMemo(() => ({ layouts, ...made }), [layouts, made]);
  const preview = useMemo(() => {
    const fresh = register && previewOf(register, sheets, choices);
    fresh?.lines.sort((a, b) => rankOf(a) - rankOf(b));
    return fresh;
  }, [register, sheets, choices]);

  const { answers, corrections } = made;
  return {
    preview,
    layouts: choices.layouts,
    isEdited: Object.keys(made).length > 0,
    arrange: (sheet: number, layout: Layout) =>
      setMade({
        ...made,
        layouts: choices.layouts.map((old, index) => (index === sheet ? layout : old)),
      }),
    answer: (id: string, answer: string) =>
      setMade({ ...made, answers: { ...answers, [id]: answer } }),
    correct: (id: string, typed: Corrections | null) =>
      setMade({
        ...made,
        corrections: { ...corrections, [id]: typed && { ...corrections?.[id], ...typed } },
      }),
  };
}
