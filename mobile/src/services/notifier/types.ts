/** Local notifications. They arrive with no network, and with the app closed. */
export interface Notifier {
  /** Takes the place of one with the same id. One whose date has come is shown at once. */
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  /** Withdraws it, whether it is waiting or already shown. */
  cancel(id: string): Promise<void>;
}

/** `blocked` can be changed only in the system's settings. */
export type Permission = 'granted' | 'askable' | 'blocked' | 'unavailable';

/** A notifier, with the person's side of it. */
export interface DeviceNotifier extends Notifier {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /**
   * Offers each tap to `take`, starting with the last one that nobody has taken, such as the tap
   * that started the app. Returns the function that stops listening.
   */
  onTap(take: (id: string) => boolean): () => void;
}
