import { zodResolver } from '@hookform/resolvers/zod';
import { inviteRequest, isAshore, type InviteRequest } from '@sternlight/domain';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { FormGate, FormScreen, notify, Sheet, TextField } from '../../components';
import { ConnectionNotice } from '../../features/accounts/ConnectionNotice';
import { BerthFields } from '../../features/members/BerthFields';
import { InviteCode, type UnmailedInvite } from '../../features/members/InviteCode';
import { asManager } from '../../features/members/managing';
import { syncNow } from '../../hooks/syncNow';
import { useRecords } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import type { ScreenProps } from '../../types/routes';

function InviteForm({ onlyVesselId, onDone }: { onlyVesselId?: string; onDone: () => void }) {
  const { t } = useTranslation('members');
  const [unmailed, setUnmailed] = useState<UnmailedInvite>();
  const form = useForm({
    resolver: zodResolver(inviteRequest),
    defaultValues: {
      email: '',
      role: 'crew' as const,
      rank: '',
      vesselIds: onlyVesselId ? [onlyVesselId] : [],
      canLog: false,
    },
  });

  // Crew join the only vessel there is. Shore staff would count as its crew too, so they do not.
  const ashore = isAshore(useWatch({ control: form.control, name: 'role' }));
  useEffect(() => {
    if (onlyVesselId) form.setValue('vesselIds', ashore ? [] : [onlyVesselId]);
  }, [form, ashore, onlyVesselId]);

  async function submit(request: InviteRequest) {
    // The server must first have a vessel that was added on this device.
    await syncNow();
    const { email } = request;
    const { code, expiresAt } = await asManager().invite(request);
    if (code) return setUnmailed({ email, code, expiresAt });
    notify.success(t('invite.sent', { email }));
    onDone();
  }

  return (
    <>
      <FormScreen
        title={t('invite.title')}
        form={form}
        onSubmit={submit}
        submitLabel={t('invite.send')}
      >
        <ConnectionNotice message={t('invite.needsConnection')} />
        <TextField
          control={form.control}
          name="email"
          label={t('fields.email')}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormProvider {...form}>
          <BerthFields />
        </FormProvider>
      </FormScreen>
      {unmailed && (
        <Sheet open firm title={t('code.title')} onClose={onDone}>
          <InviteCode invite={unmailed} onDone={onDone} />
        </Sheet>
      )}
    </>
  );
}

export function InviteScreen({ navigation }: ScreenProps<'Invite'>) {
  const { t } = useTranslation('members');
  const { can } = useViewer();
  const complete = useSyncStatus((status) => status.complete);
  const inService = useRecords('vessels')?.flatMap(({ id, archived }) => (archived ? [] : id));
  return (
    <FormGate
      title={t('invite.title')}
      record={complete ? inService : undefined}
      allowed={() => can('edit', 'members')}
    >
      {(ids) => (
        <InviteForm
          onlyVesselId={ids.length === 1 ? ids[0] : undefined}
          onDone={() => navigation.goBack()}
        />
      )}
    </FormGate>
  );
}
