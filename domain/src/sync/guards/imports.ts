import { DEPENDANTS, workedOn } from '../../transfer/workSince.ts';
import { refuse, type Guards } from '../guard.ts';

export const importsGuards: Guards = {
  // The device that undoes an import may not have seen the latest work on its records.
  importParts({ before, after }, { get, where }) {
    if (!after.undone || before?.undone) return;
    const { parentTable, entries, keptIds } = after;
    const unseen = entries.filter((entry) => {
      const record = get(parentTable, entry.id);
      const dependants = DEPENDANTS[parentTable].flatMap(({ table, field }) =>
        where(table, field as never, entry.id),
      );
      if (!record || record.deleted || keptIds.includes(entry.id)) return false;
      return workedOn(parentTable, entry, { ...record }, dependants.length > 0);
    });
    if (unseen.length > 0) {
      refuse('invalid', 'Someone has worked on these records since. Undo the import again.');
    }
  },
};
