import {
  byId,
  enterEdits,
  flatten,
  readPage,
  receivePush,
  resultOf,
  type Book,
  type Edit,
  type Entry,
  type Horizon,
  type LoggedOperation,
  type PullReply,
  type PullRequest,
  type PushReply,
  type PushRequest,
  type Snapshot,
  type StoredRecord,
  type Table,
  type Upload,
  type WireRecord,
} from '@sternlight/domain';
import { sourceOver } from './query.ts';

export interface Surroundings {
  now(): number;
  newId(): string;
  pageSize?: number;
}

const emptyState = () => ({
  head: 0,
  clock: 0,
  marks: [''],
  /** In the order of their numbers. */
  records: new Map<string, StoredRecord & { seq: number }>(),
  /** In the order of their arrival. */
  operations: new Map<string, LoggedOperation>(),
  lastStamps: new Map<string, number>(),
  uploads: new Map<string, Upload>(),
});

const within =
  (horizon: Horizon | undefined) =>
  ({ fields: { vesselId, memberId } }: StoredRecord) =>
    !horizon ||
    !(vesselId ?? memberId) ||
    horizon.vesselIds.some((id) => id === vesselId) ||
    horizon.memberIds.some((id) => id === memberId);

/** One organisation's server in memory: the real push and pull, over maps. */
export class MemoryLedger implements Book, Snapshot<WireRecord> {
  /** Clone it for a backup, and put that back for a restore. */
  state = emptyState();
  readonly source = sourceOver((table) => this.all(table).map(flatten));
  private last: Promise<unknown> = Promise.resolve();

  constructor(private readonly surroundings: Surroundings) {}

  push(memberId: string, request: PushRequest): Promise<PushReply> {
    return this.locked(() => receivePush(this, memberId, request));
  }

  pull(memberId: string, request: PullRequest): Promise<PullReply> {
    return this.locked(() => readPage(this, memberId, request, this.surroundings.pageSize));
  }

  enter(memberId: string, edits: Edit[]): Promise<void> {
    return this.locked(() => enterEdits(this, memberId, this.surroundings.newId(), edits));
  }

  /** Runs one piece of work at a time, each at one instant. */
  locked<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(() => {
      this.state.clock = Math.max(this.state.clock, this.surroundings.now());
      return work();
    });
    this.last = result.catch(() => undefined);
    return result;
  }

  get now() {
    return this.state.clock;
  }

  get head() {
    return this.state.head;
  }

  get mark() {
    return this.state.marks.at(-1) ?? '';
  }

  knowsMark(mark: string) {
    return Promise.resolve(this.state.marks.includes(mark));
  }

  keepMark(mark: string) {
    this.state.marks.unshift(mark);
    return Promise.resolve();
  }

  fetch(table: Table, field: string, values: string[]) {
    const wanted = new Set<unknown>(values);
    return Promise.resolve(
      this.all(table).filter(({ id, fields }) => wanted.has(field === 'id' ? id : fields[field])),
    );
  }

  results(memberId: string, opIds: string[]) {
    const known = opIds.flatMap((opId) => this.state.operations.get(`${memberId}/${opId}`) ?? []);
    return Promise.resolve(known.map(resultOf));
  }

  uploads(fileKeys: string[]) {
    return Promise.resolve(fileKeys.flatMap((key) => this.state.uploads.get(key) ?? []));
  }

  engagedElsewhere() {
    return Promise.resolve([]);
  }

  lastStamp(memberId: string, deviceId: string) {
    return Promise.resolve(this.state.lastStamps.get(`${memberId}/${deviceId}`) ?? 0);
  }

  keepLastStamp(memberId: string, deviceId: string, stamp: number) {
    this.state.lastStamps.set(`${memberId}/${deviceId}`, stamp);
    return Promise.resolve();
  }

  async write(entries: AsyncIterable<Entry> | Entry[]) {
    for await (const entry of entries) this.store(entry);
  }

  protected store({ records, operations, joiners }: Entry) {
    const { state } = this;
    const theirs = this.all().filter(({ fields }) => joiners.some((id) => id === fields.memberId));
    for (const record of [...theirs, ...records]) {
      moveToEnd(state.records, `${record.table}/${record.id}`, { ...record, seq: ++state.head });
    }
    for (const each of operations)
      moveToEnd(state.operations, `${each.memberId}/${each.opId}`, each);
    state.marks.push(this.surroundings.newId());
  }

  async member(id: string) {
    return (await this.source.find('members', { where: { id } }))[0];
  }

  async membersById() {
    return byId(await this.source.find('members'));
  }

  scan(after: number, upTo: number, horizon: () => Horizon | undefined) {
    const inRange = this.all()
      .filter(({ seq }) => seq > after && seq <= upTo)
      .filter(within(horizon()));
    return Promise.resolve(
      inRange.map(({ seq, stamps, ...payload }) => ({ ...payload.fields, ...payload, payload })),
    );
  }

  private all(table?: Table) {
    return [...this.state.records.values()].filter((record) => !table || record.table === table);
  }
}

function moveToEnd<Value>(map: Map<string, Value>, key: string, value: Value): void {
  map.delete(key);
  map.set(key, value);
}
