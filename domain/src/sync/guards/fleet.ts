import sameValue from 'fast-deep-equal';
import { lastManagerProblem } from '../../accounts/managers.ts';
import { withEngines } from '../../rules/maintenance/engines.ts';
import { refuse, type Guards } from '../guard.ts';

export const fleetGuards: Guards = {
  members({ before, after }, { get, where, engagedElsewhere }) {
    if (after.active && engagedElsewhere.includes(after.id)) {
      const message = 'This person has joined another organisation, and must leave it first.';
      refuse('not_permitted', message, 'active');
    }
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
    // A client that sends `engines` alone must not make the vessel forget one that it drops.
    if (before && sameValue(before.formerEngines, after.formerEngines)) {
      const rows = after.engines.map((name) => ({
        was: before.engines.includes(name) ? name : null,
        name,
      }));
      const { formerEngines } = withEngines(before, rows);
      if (!sameValue(formerEngines, after.formerEngines))
        put('vessels', after.id, { formerEngines });
    }
  },
};
