import { useState } from 'react';
import { Button, confirm, ListScreen, notify, Text } from '../../components';
import { ManagersOnly } from '../../features/members/ManagersOnly';
import { asManager } from '../../features/members/managing';
import { HandInCard } from '../../features/recovery/HandInCard';
import { useHandedIn, type HandedIn } from '../../features/recovery/handIns';
import { askServerAgain } from '../../hooks/useServerAnswer';
import { useViewer } from '../../hooks/useViewer';
import { translateSentence, useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function Review({ memberId }: { memberId: string }) {
  const { t } = useTranslation('members', { keyPrefix: 'handIns' });
  const name = useViewer().nameOf(memberId);
  const { work, error } = useHandedIn(memberId);
  const [refusals, setRefusals] = useState(new Map<string, string>());
  const acceptable = work?.filter((item) => item.acceptable) ?? [];

  async function decide(items: HandedIn[], accept: boolean) {
    const opIds = items.map(({ opId }) => opId);
    const results = await asManager().decide({ memberId, opIds, accept });
    const held = results
      .filter(({ outcome }) => outcome === 'held')
      .map(({ opId, problems = [] }) => {
        const sentences = problems.map(({ message }) => translateSentence(message));
        return [opId, sentences.join('\n')] as const;
      });
    setRefusals((earlier) => new Map([...earlier, ...held]));
    await askServerAgain();
    const count = results.length - held.length;
    if (count > 0) notify.success(t('accepted', { count }));
  }

  async function acceptAll() {
    const title = t('acceptQuestion', { count: acceptable.length });
    if (await confirm({ title, message: t('acceptEffect', { name }), confirmLabel: t('accept') })) {
      await decide(acceptable, true);
    }
  }

  async function decline(item: HandedIn) {
    const question = { title: t('declineQuestion'), message: t('declineEffect'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('decline') })) await decide([item], false);
  }

  return (
    <ListScreen
      narrow
      title={t('title')}
      subtitle={name}
      items={work}
      error={error}
      onRefresh={askServerAgain}
      keyOf={({ opId }) => opId}
      header={!!work?.length && <Text tone="muted">{t('intro', { name })}</Text>}
      card={(item) => (
        <HandInCard
          item={item}
          refusal={refusals.get(item.opId)}
          onAccept={() => decide([item], true)}
          onDecline={() => decline(item)}
        />
      )}
      footer={
        acceptable.length > 1 && (
          <Button label={t('acceptAll', { count: acceptable.length })} onPress={acceptAll} />
        )
      }
      empty={{ icon: 'file-tray-outline', title: t('empty'), message: t('emptyHint') }}
    />
  );
}

export const HandInsScreen = ({ route }: ScreenProps<'HandIns'>) => (
  <ManagersOnly>
    <Review memberId={route.params.memberId} />
  </ManagersOnly>
);
