import { lastManagerProblem } from '../../accounts/managers.ts';
import { refuse, type Guards } from '../guard.ts';

export const fleetGuards: Guards = {
  members({ before, after }, { get, where }) {
    const managers = () => where('members', 'role', 'fleet_manager');
    const problem = before && lastManagerProblem(before, after, managers);
    if (problem) refuse('not_permitted', problem.message, problem.field);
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
