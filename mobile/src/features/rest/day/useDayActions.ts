import {
  approvingRest,
  confirmingPlans,
  unlockingRest,
  type RestBook,
  type RestDay,
} from '@sternlight/domain';
import { ask, confirm, type Action } from '../../../components';
import { save } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { newAct } from '../useRest';
import { shortDate } from '../words';
import type { Drafts } from './useDrafts';

/** The next step for a day, as this member may take it: save, confirm, approve or unlock. */
export function useDayActions(book: RestBook, day: RestDay, drafts: Drafts): Action[] {
  const { t } = useTranslation('rest');
  const { can, me } = useViewer();
  const today = useToday();

  async function approve() {
    const sure = await confirm({
      title: t('signOff.approveDayTitle', { date: shortDate(day.date) }),
      message: t(day.compliant ? 'signOff.approveDayMessage' : 'signOff.approveBreachMessage'),
      confirmLabel: t('signOff.approve'),
    });
    if (sure) await save(...approvingRest(book, [day], newAct()));
  }
  async function unlock() {
    const reason = await ask({
      title: t('signOff.unlockTitle', { date: shortDate(day.date) }),
      message: t('signOff.unlockMessage'),
      label: t('signOff.reason'),
      confirmLabel: t('signOff.unlockConfirm'),
    });
    if (reason !== null) await save(...unlockingRest(day, reason, newAct()));
  }
  const confirmPlan = () => save(...confirmingPlans([day]));

  if (drafts.unsaved.length > 0) {
    return [
      { label: t('day.undo'), icon: 'arrow-undo', variant: 'secondary', onPress: drafts.undo },
      { label: t('day.save', { count: drafts.unsaved.length }), onPress: drafts.saveAll },
    ];
  }
  if (day.state === 'planned' && day.date <= today && me.id === book.memberId) {
    return [{ label: t('plan.confirm'), icon: 'checkmark', onPress: confirmPlan }];
  }
  if (day.state !== 'recorded' || !can('create', 'restApprovals', book)) return [];
  return [
    day.locked
      ? {
          label: t('signOff.unlock'),
          icon: 'lock-open-outline',
          variant: 'secondary',
          onPress: unlock,
        }
      : {
          label: t('signOff.approveDay'),
          icon: 'lock-closed-outline',
          variant: 'secondary',
          onPress: approve,
        },
  ];
}
