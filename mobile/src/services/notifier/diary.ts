import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Booking } from '@sternlight/domain';
import { subDays } from 'date-fns/subDays';
import type { Message } from './message';
import type { Notifier } from './types';

/** How long one that has fired is remembered, so that signing out takes it off the lock screen. */
const KEPT_DAYS = 30;

interface Entry extends Booking {
  id: string;
}

/** What one member has booked with the notifier. It outlives the app, as the notifications do. */
export class Diary {
  private readonly key: string;
  /** Empty at each start, so that all is booked afresh: a force-stop on Android drops every alarm. */
  private readonly wordsGiven = new Map<string, string>();

  constructor(
    private readonly notifier: Notifier,
    memberId: string,
  ) {
    this.key = `sternlight.reminders.${memberId}`;
  }

  async read(): Promise<Entry[]> {
    return JSON.parse((await AsyncStorage.getItem(this.key)) ?? '[]') as Entry[];
  }

  /** Makes these messages the only ones to come. */
  async reconcile(messages: readonly Message[], now: Date): Promise<void> {
    const isAhead = ({ at }: Entry) => at > now.getTime();
    const booked = await this.read();
    if (booked.length === 0) this.wordsGiven.clear();
    const since = subDays(now, KEPT_DAYS).getTime();
    const fired = booked.filter((entry) => !isAhead(entry) && entry.at > since);

    const wanted = new Set(messages.map(({ id }) => id));
    for (const { id } of booked.filter((entry) => isAhead(entry) && !wanted.has(entry.id))) {
      await this.notifier.cancel(id);
      this.wordsGiven.delete(id);
    }
    // Were the app to stop part-way, none to come may go unnoted, and none due now pass for shown.
    await this.write([...fired, ...messages.filter(isAhead)]);
    for (const message of messages) {
      await this.give(message);
      if (!isAhead(message)) await this.write([...fired, ...messages]);
    }
  }

  async clear(): Promise<void> {
    for (const { id } of await this.read()) await this.notifier.cancel(id);
    await this.write([]);
  }

  private async give({ id, at, title, body }: Message): Promise<void> {
    const words = `${title}\n${body}`;
    if (this.wordsGiven.get(id) === words) return;
    await this.notifier.schedule(id, new Date(at), title, body);
    this.wordsGiven.set(id, words);
  }

  private write(entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) return AsyncStorage.removeItem(this.key);
    return AsyncStorage.setItem(this.key, JSON.stringify(entries, ['id', 'at', 'keys']));
  }
}
