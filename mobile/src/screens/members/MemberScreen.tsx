import { Avatar, Button, Card, DetailScreen, Section, Text } from '../../components';
import { positionOf } from '../../features/members/berth';
import { BerthFacts } from '../../features/members/BerthFacts';
import { ManagersOnly } from '../../features/members/ManagersOnly';
import { askToDeactivate, askToReactivate, useEmails } from '../../features/members/managing';
import { StatusPill } from '../../features/members/roster';
import { HandInNotices } from '../../features/recovery/HandInNotices';
import { useRecord } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function MemberDetail({ route, navigation }: ScreenProps<'Member'>) {
  const { t } = useTranslation(['members', 'common']);
  const { memberId } = route.params;
  const { members } = useViewer();
  const emails = useEmails();
  const email = emails.data?.get(memberId) ?? t(emails.error ? 'emailOffline' : 'common:loading');

  return (
    <DetailScreen
      title={t('member')}
      record={useRecord('members', memberId)}
      summary={(member) => ({
        title: member.displayName,
        subtitle: positionOf(member),
        leading: <Avatar name={member.displayName} size={56} />,
        pill: <StatusPill large status={member.active ? 'active' : 'deactivated'} />,
      })}
      actions={() => [
        {
          label: t('edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('MemberForm', { memberId }),
        },
      ]}
      aside={(member) => (
        <Section title={t('access')}>
          <Card>
            <Text tone="muted">
              {t(member.active ? `roleHints.${member.role}` : 'deactivate.standing')}
            </Text>
            {member.active ? (
              <Button
                variant="danger"
                label={t('deactivate.action')}
                onPress={() => askToDeactivate(member, members)}
              />
            ) : (
              <Button
                variant="secondary"
                label={t('reactivate.action')}
                onPress={() => askToReactivate(member)}
              />
            )}
          </Card>
        </Section>
      )}
    >
      {(member) => (
        <>
          <HandInNotices memberId={memberId} />
          <Section title={t('details')}>
            <Card>
              <BerthFacts
                berth={member}
                more={[
                  {
                    label: t('fields.watchkeeper'),
                    value: t(member.watchkeeper ? 'common:yes' : 'common:no'),
                  },
                  { label: t('fields.email'), value: email, full: true },
                ]}
              />
            </Card>
          </Section>
        </>
      )}
    </DetailScreen>
  );
}

export const MemberScreen = (props: ScreenProps<'Member'>) => (
  <ManagersOnly>
    <MemberDetail {...props} />
  </ManagersOnly>
);
