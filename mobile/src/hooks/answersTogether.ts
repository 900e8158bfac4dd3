/** The longest that anything waits for an answer which may belong to a screen out of sight. */
export const PATIENCE_MS = 30;

const untold: (() => void)[] = [];
let awaited = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

export function tellAll(): void {
  clearTimeout(timer);
  for (const tell of untold.splice(0)) tell();
}

function tellIn(milliseconds: number): void {
  clearTimeout(timer);
  timer = setTimeout(tellAll, milliseconds);
}

/** Counts an answer as on its way, so that those which arrive before it wait for it. */
export function amongAnswers<Answer>(answer: Promise<Answer>): Promise<Answer> {
  awaited++;
  // The last to come may be no news to any screen, and so never be told.
  return answer.finally(() => --awaited === 0 && untold.length > 0 && tellIn(0));
}

/** Tells screens of their answers when the last has come, so that each is drawn once for them all. */
export function tellTogether(tell: () => void): void {
  untold.push(tell);
  if (awaited === 0) void Promise.resolve().then(tellAll);
  else if (untold.length === 1) tellIn(PATIENCE_MS);
}
