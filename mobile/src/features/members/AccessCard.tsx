import { editing, lastManagerProblem, type Member } from '@sternlight/domain';
import { Button, Card, confirm, notify, Text } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { translateSentence, useTranslation } from '../../i18n';

/** What a member may do, with the button that deactivates or reactivates them. */
export function AccessCard({ member }: { member: Member }) {
  const { t } = useTranslation('members');
  const { me, members } = useViewer();
  const { active, role, displayName: name } = member;
  const change = { active: !active };
  const verb = active ? 'deactivate' : 'reactivate';
  const problem = lastManagerProblem(member, change, () => members);

  async function toggle() {
    const agreed = await confirm({
      title: t(`${verb}.question`, { name }),
      message: t(member.id === me.id ? 'deactivate.self' : `${verb}.effect`),
      confirmLabel: t(`${verb}.confirm`),
      danger: active,
    });
    if (!agreed) return;
    await save(editing('members', member, change));
    notify.success(t(`${verb}.done`, { name }));
  }

  return (
    <Card>
      <Text tone="muted">{t(active ? `roleHints.${role}` : 'deactivate.standing')}</Text>
      <Button
        variant={active ? 'danger' : 'secondary'}
        label={t(`${verb}.action`)}
        disabled={!!problem}
        onPress={toggle}
      />
      {problem && (
        <Text variant="caption" tone="muted" centered>
          {translateSentence(problem.message)}
        </Text>
      )}
    </Card>
  );
}
