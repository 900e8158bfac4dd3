/** What the copies of the app in one browser tell each other. A phone runs a single copy. */
export interface TabChannel<Message> {
  tellOthers(message: Message): void;
}

/** Joins the channel `name` until `until` aborts, to hear what other tabs say on it. */
export const joinTabs: <Message>(
  name: string,
  until: AbortSignal,
  hear: (message: Message) => void,
) => TabChannel<Message> = () => ({ tellOthers: () => undefined });

/** Runs `job` in one tab at a time. Another takes over when that one closes, unless `until` aborted. */
export const inOneTab: (
  name: string,
  until: AbortSignal,
  job: () => Promise<void>,
) => Promise<void> = (_name, _until, job) => job();
