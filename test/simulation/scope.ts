const REST = /^rest(Days|Approvals|Signatures|Unlocks|Amendments|Decisions)$/;

/** Who may read what, written out again so that it does not lean on the code under test. */
export function inScope(me, members, { table, id, fields }) {
  if (!me.active) return false;
  if (['organisations', 'members'].includes(table)) return true;
  if (['fleet_manager', 'dpa'].includes(me.role)) return true;
  const aboard = me.vesselIds.includes(table === 'vessels' ? id : fields.vesselId);
  if (table !== 'certificates' && !REST.test(table)) return aboard;

  const holder = members.find((member) => member.id === fields.memberId);
  if (holder.id === me.id) return true;
  const shipmate = holder.active && holder.vesselIds.some((each) => me.vesselIds.includes(each));
  return me.role === 'master' && (shipmate || (aboard && table !== 'certificates'));
}
