import type { Member } from '../../records/registry.ts';
import { refuse, type Guards } from '../guard.ts';

const manages = (member: Member | undefined) => member?.role === 'fleet_manager' && member.active;

export const fleetGuards: Guards = {
  members({ before, after }, { get, where }) {
    if (manages(before) && !manages(after)) {
      const others = where('members', 'role', 'fleet_manager').filter(({ id }) => id !== after.id);
      if (!others.some(manages)) {
        refuse('not_permitted', 'Make someone else a fleet manager first.', 'role');
      }
    }
    const added = after.vesselIds.filter((id) => !before?.vesselIds.includes(id));
    if (added.map((id) => get('vessels', id)).includes(undefined)) {
      refuse('missing', 'One of these vessels has not reached the server.', 'vesselIds');
    }
  },

  vessels({ before, after }, { viewer: { me }, put }) {
    if (!before) put('members', me.id, { vesselIds: [...new Set([...me.vesselIds, after.id])] });
    if (before && after.deleted) {
      put('vessels', after.id, { archived: true });
      return 'instead';
    }
  },
};
