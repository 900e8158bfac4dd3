import type { DeviceNotifier, Permission } from '../../mobile/src/services/notifier/types.ts';

export interface Scheduled {
  id: string;
  date: string;
  title: string;
  body: string;
}

/** As much of AsyncStorage as it uses. */
interface Storage {
  setItem(key: string, value: string): Promise<void>;
}

/** A notifier that shows nothing. Tests read it, or its copy under `notifier` in storage. */
export class MemoryNotifier implements DeviceNotifier {
  /** Those that were due when they were given, and so would have been shown at once. */
  shown: Scheduled[] = [];
  state: Permission = 'granted';
  private readonly held = new Map<string, Scheduled>();
  private tapped?: string;
  private take?: (id: string) => boolean;

  constructor(private readonly storage: Storage) {}

  /** All that are waiting or on the lock screen, earliest first. */
  get all(): Scheduled[] {
    return [...this.held.values()].sort((a, b) => a.date.localeCompare(b.date));
  }

  schedule(id: string, date: Date, title: string, body: string) {
    const item = { id, date: date.toISOString(), title, body };
    if (date.getTime() <= Date.now()) this.shown.push(item);
    this.held.set(id, item);
    return this.store();
  }

  cancel(id: string) {
    this.held.delete(id);
    return this.store();
  }

  permission() {
    return Promise.resolve(this.state);
  }

  askPermission() {
    if (this.state === 'askable') this.state = 'granted';
    return Promise.resolve();
  }

  onTap(take: (id: string) => boolean) {
    this.take = take;
    if (this.tapped) this.tap(this.tapped);
    return () => (this.take = undefined);
  }

  /** Taps one, whether or not the app is running. */
  tap(id: string): void {
    this.tapped = this.take?.(id) ? undefined : id;
  }

  /** Makes it a new device's. */
  reset(): void {
    Object.assign(this, new MemoryNotifier(this.storage));
  }

  private store() {
    return this.storage.setItem('notifier', JSON.stringify(this.all));
  }
}
