import { findExpiries } from '@sternlight/domain';
import { useEffect } from 'react';
import { notify } from '../../components';
import { notifier } from '../../services/notifier/device';
import { targetOf } from '../../services/notifier/message';
import { currentSession } from '../../store/session';
import { navigationRef } from '../../utils/navigationRef';
import { areaViews } from '../fleet/areas';

async function open({ date, itemId }: ReturnType<typeof targetOf>): Promise<void> {
  const item = (await findExpiries(currentSession().replica)).find(({ id }) => id === itemId);
  if (item) areaViews[item.area]?.openItem(navigationRef, item);
  else navigationRef.navigate('ReminderDay', { date });
}

/** A tap on a shipmate's reminder is left for them, and opens once they have given their PIN. */
function take(id: string): boolean {
  const target = targetOf(id);
  if (target.memberId !== currentSession().member.id) return false;
  open(target).catch(notify.error);
  return true;
}

/** Opens what a tapped notification is about: its item, or the list of its day's items. */
export const useReminderTaps = () => useEffect(() => notifier.onTap(take), []);
