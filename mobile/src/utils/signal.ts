/** Something that happens, for any number of listeners. */
export class Signal<Detail> {
  private readonly listeners = new Set<(detail: Detail) => void>();

  /** Returns the function that stops listening. */
  listen(listener: (detail: Detail) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  send(detail: Detail): void {
    for (const listener of [...this.listeners]) listener(detail);
  }
}
