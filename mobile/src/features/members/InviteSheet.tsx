import type { PendingInvite } from '@sternlight/domain';
import { useState } from 'react';
import { Button, confirm, notify, Sheet, Stack, Text } from '../../components';
import { askServerAgain } from '../../hooks/useServerAnswer';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { ConnectionNotice } from '../accounts/ConnectionNotice';
import { BerthFacts } from './BerthFacts';
import { InviteCode, type UnmailedInvite } from './InviteCode';
import { asManager } from './managing';

/** An invite that nobody has accepted yet, to resend or revoke. */
export function InviteSheet({ invite, onClose }: { invite: PendingInvite; onClose: () => void }) {
  const { t } = useTranslation('members');
  const { id, email } = invite;
  const [unmailed, setUnmailed] = useState<UnmailedInvite>();

  async function resend() {
    const { code, expiresAt } = await asManager().resend(id);
    void askServerAgain();
    if (code) return setUnmailed({ email, code, expiresAt });
    onClose();
    notify.success(t('invite.sent', { email }));
  }

  async function revoke() {
    onClose();
    const question = { title: t('revoke.question'), message: t('revoke.effect', { email }) };
    if (!(await confirm({ ...question, confirmLabel: t('revoke.confirm'), danger: true }))) return;
    await asManager().revoke(id);
    notify.success(t('revoke.done'));
    await askServerAgain();
  }

  const dates = [
    { label: t('invite.sentAt'), value: formatDateTime(invite.sentAt) },
    { label: t('invite.expiresAt'), value: formatDateTime(invite.expiresAt) },
  ];
  return (
    <Sheet open title={unmailed ? t('code.title') : email} onClose={onClose} firm={!!unmailed}>
      {unmailed ? (
        <InviteCode invite={unmailed} onDone={onClose} />
      ) : (
        <Stack gap="lg">
          <ConnectionNotice message={t('invite.needsConnection')} />
          <BerthFacts berth={invite} more={dates} />
          <Text variant="caption" tone="muted">
            {t(invite.expired ? 'invite.lapsed' : 'invite.resendEffect')}
          </Text>
          <Stack gap="sm">
            <Button icon="paper-plane-outline" label={t('invite.resend')} onPress={resend} />
            <Button variant="danger" label={t('revoke.action')} onPress={revoke} />
          </Stack>
        </Stack>
      )}
    </Sheet>
  );
}
