import { v5 as uuidFrom } from 'uuid';
import { groupBy } from '../rules/collections.ts';
import { checkMark, type Book } from './book.ts';
import { judgeOf } from './judge.ts';
import { stampOf } from './stamp.ts';
import type { OperationResult, PushReply, PushRequest } from './wire.ts';

/** Sorts a push's operations into those that have a result, and the `open` ones, which it stamps. */
async function sortOut(book: Book, memberId: string, { changes, deviceId, sentAt }: PushRequest) {
  const sent = groupBy(changes, (each) => each.opId ?? uuidFrom(JSON.stringify(each), memberId));
  const opIds = [...sent.keys()];
  const [known, previous] = await Promise.all([
    book.results(memberId, opIds),
    deviceId ? book.lastStamp(memberId, deviceId) : 0,
  ]);
  const results = new Map(known.map((result) => [result.opId, result]));

  const clocks = { now: book.now, error: sentAt ? book.now - Date.parse(sentAt) : 0, previous };
  const open = [...sent].flatMap(([opId, its]) => {
    const earlier = results.get(opId);
    if (earlier && earlier.reason !== 'missing') return [];
    const stamp = stampOf(earlier ? { ...its[0], ...earlier } : its[0], clocks);
    if (deviceId) clocks.previous = Math.max(clocks.previous, stamp);
    return { opId, changes: its, stamp, again: !!earlier };
  });
  return { opIds, results, open, lastStamp: clocks.previous };
}

/** Answers a push. An operation that is already known gets its first answer again. */
export async function receivePush(
  book: Book,
  memberId: string,
  request: PushRequest,
): Promise<PushReply> {
  const { changes, deviceId, mark, alias } = request;
  await checkMark(book, mark);
  const [{ opIds, results, open, lastStamp }, judge] = await Promise.all([
    sortOut(book, memberId, request),
    judgeOf(book, { memberId }, changes),
  ]);

  const isNews = ({ opId, reason }: OperationResult) => reason !== 'missing' || !results.has(opId);
  const news = (await judge(open, isNews)).filter(isNews);
  if (deviceId && news.length > 0) await book.keepLastStamp(memberId, deviceId, lastStamp);
  if (alias) await book.keepMark(alias);
  for (const each of news) results.set(each.opId, each);
  return { results: opIds.flatMap((opId) => results.get(opId) ?? []), mark: book.mark };
}
