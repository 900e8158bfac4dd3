import {
  byExpiry,
  currentCertificates,
  expiryVerdict,
  findHoldings,
  groupBy,
  tally,
  type Certificate,
  type Member,
} from '@sternlight/domain';
import { useMemo } from 'react';
import { useDownloaded } from '../../hooks/useDownloaded';
import { useToday } from '../../hooks/useToday';

export function useCurrentCertificates(holders: readonly Pick<Member, 'id'>[]) {
  const ids = holders.map(({ id }) => id);
  return useDownloaded(['certificates', ids], (source) => currentCertificates(source, ids));
}

export interface Held {
  certificate: Certificate;
  holder: Member;
}

/** Holder by holder, starting with those who have most to renew, and soonest expiry first. */
export function useByHolder(holders: readonly Member[], certificates: Certificate[] | undefined) {
  const today = useToday();
  return useMemo((): Held[] | undefined => {
    if (!certificates) return undefined;
    const groups = groupBy(certificates, ({ memberId }) => memberId);
    return holders
      .map((holder) => {
        const theirs: Certificate[] = groups.get(holder.id)?.sort(byExpiry) ?? [];
        const verdicts = theirs.flatMap(({ expiresAt }) =>
          expiresAt ? expiryVerdict(expiresAt, today) : [],
        );
        return { holder, theirs, ...tally(verdicts) };
      })
      .sort((a, b) => b.red - a.red || b.amber - a.amber)
      .flatMap(({ holder, theirs }) => theirs.map((certificate) => ({ holder, certificate })));
  }, [holders, certificates, today]);
}

export interface Lineage {
  certificate: Certificate;
  /** The newest renewal of it, if it has been renewed. */
  renewal: Certificate | undefined;
  earlier: Certificate[];
}

export const useLineage = (id: string) =>
  useDownloaded(['certificate', id], async (source): Promise<Lineage | null> => {
    const [certificate] = await source.find('certificates', { where: { id } });
    if (!certificate) return null;
    for (const holding of await findHoldings(source, [certificate.memberId])) {
      const line = [holding.certificate, ...holding.earlier];
      const place = line.findIndex((one) => one.id === id);
      if (place < 0) continue;
      const renewal = place > 0 ? holding.certificate : undefined;
      return { certificate, renewal, earlier: line.slice(place + 1) };
    }
    return null;
  });
