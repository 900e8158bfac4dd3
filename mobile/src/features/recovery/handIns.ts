import { isTable, signs, type Edit, type HandIn } from '@sternlight/domain';
import { useLocal, type LocalSource } from '../../hooks/useRecords';
import { useServerAnswer } from '../../hooks/useServerAnswer';
import { asManager } from '../members/managing';
import { describerOf, type EditInWords } from '../records/describe';

/** One thing that a deactivated member did, in words. */
export interface HandedIn extends Pick<HandIn, 'opId' | 'stamp'> {
  parts: EditInWords[];
  /** False when it holds a signature or an approval. */
  acceptable: boolean;
}

export const useHandIns = () => useServerAnswer('handIns', () => asManager().handIns());

/** The server has not checked these changes, so one may name a table that does not exist. */
const editsOf = ({ changes }: HandIn): Edit[] =>
  changes.flatMap(({ table, id, fields, deleted = false, create = false }) =>
    isTable(table) ? { table, id, fields, deleted, create } : [],
  );

/** What one member handed in, oldest first. */
export function useHandedIn(memberId: string) {
  const { data, error } = useHandIns();
  const theirs = data?.filter((handIn) => handIn.memberId === memberId) ?? [];
  const inWords = async (source: LocalSource) => {
    const describe = await describerOf(source, theirs.flatMap(editsOf));
    return theirs.map((handIn): HandedIn => ({
      ...handIn,
      parts: editsOf(handIn).map(describe),
      acceptable: !handIn.changes.some(signs),
    }));
  };
  const key = ['handedIn', theirs.map(({ opId }) => opId)];
  const work = useLocal(key, inWords, { enabled: !!data, keepLast: true });
  const waiting = new Set(theirs.map(({ opId }) => opId));
  return { work: work?.filter(({ opId }) => waiting.has(opId)), error };
}
