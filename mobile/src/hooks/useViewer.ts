import {
  alphabetically,
  byId,
  may,
  type Action,
  type Table,
  type Target,
} from '@sternlight/domain';
import { useMemo } from 'react';
import { currentSession } from '../store/session';
import { useDeactivated } from '../store/sync';
import { useLocal } from './useRecords';

/** The signed-in member, everyone in the organisation, and what the permission table allows. */
export function useViewer() {
  const roster = useLocal(['roster'], async (source) =>
    (await source.find('members')).sort((a, b) => alphabetically(a.displayName, b.displayName)),
  );
  const deactivated = useDeactivated();
  return useMemo(() => {
    const members = roster ?? [];
    const known = byId(members);
    const member = { ...currentSession().member, active: !deactivated };
    const viewer = { me: known.get(member.id) ?? member, members: known };
    return {
      viewer,
      me: viewer.me,
      /** By name, the deactivated among them. */
      members,
      nameOf: (memberId: string) => known.get(memberId)?.displayName ?? '',
      can: (action: Action, table: Table, target?: Target, fields?: readonly string[]) =>
        may(viewer, action, table, target, fields),
    };
  }, [roster, deactivated]);
}
