import { v5 as uuidFrom } from 'uuid';
import { groupBy } from '../rules/collections.ts';
import { checkMark, resultOf, type Book, type LoggedOperation } from './book.ts';
import { judge } from './judge.ts';
import { stampOf } from './stamp.ts';
import type { PushReply, PushRequest } from './wire.ts';

/** Answers a push. An operation that is already known gets its first answer again. */
export async function receivePush(
  book: Book,
  memberId: string,
  { changes, deviceId, sentAt, mark }: PushRequest,
): Promise<PushReply> {
  await checkMark(book, mark);
  const sent = groupBy(changes, (each) => each.opId ?? uuidFrom(JSON.stringify(each), memberId));
  const [known, lastStamp] = await Promise.all([
    book.results(memberId, [...sent.keys()]),
    deviceId ? book.lastStamp(memberId, deviceId) : 0,
  ]);
  const results = new Map(known.map((result) => [result.opId, result]));

  let previous = lastStamp;
  const open = [...sent].flatMap(([opId, its]) => {
    const earlier = results.get(opId);
    if (earlier && earlier.reason !== 'missing') return [];
    const stamp = stampOf(earlier ? { ...its[0], ...earlier } : its[0], {
      now: book.now,
      sentAt,
      previous,
    });
    if (deviceId) previous = Math.max(previous, stamp);
    return { opId, changes: its, stamp, again: !!earlier };
  });

  const isNews = ({ opId, reason }: LoggedOperation) => reason !== 'missing' || !results.has(opId);
  const news = (await judge(book, { memberId }, open, isNews)).filter(isNews);
  if (deviceId && news.length > 0) await book.keepLastStamp(memberId, deviceId, previous);
  for (const each of news) results.set(each.opId, resultOf(each));
  return { results: [...sent.keys()].flatMap((opId) => results.get(opId) ?? []), mark: book.mark };
}
