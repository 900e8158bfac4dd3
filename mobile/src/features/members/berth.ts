import { alphabetically, isAshore, may, type Member, type Role } from '@sternlight/domain';
import { useCallback } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { i18n } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';

/** What a member has, and an invite offers. */
export type Berth = Pick<Member, 'role' | 'rank' | 'vesselIds' | 'canLog'>;

/** `Engineer · Second engineer` */
export const positionOf = ({ role, rank }: Berth) =>
  inOneLine(...new Set([i18n.t(`roles.${role}`), rank]));

/** Whether the permission table lets this role make log entries only with `canLog`. */
export function logsByPermission(role: Role): boolean {
  const vesselId = 'any';
  const me = { id: '', role, vesselIds: [vesselId], canLog: false, active: true };
  return !may({ me, members: new Map() }, 'create', 'logEntries', { vesselId });
}

/** Names the vessels that a berth reaches. */
export function useVesselsOf() {
  const vessels = useRecords('vessels');
  return useCallback(
    ({ role, vesselIds }: Berth) => {
      if (isAshore(role)) return i18n.t('members:allVessels');
      const own = vessels?.filter(({ id, archived }) => !archived && vesselIds.includes(id));
      const names = own?.map(({ name }) => name).sort(alphabetically);
      return names?.length === 0 ? i18n.t('members:noVessel') : (names?.join(', ') ?? '');
    },
    [vessels],
  );
}
