import { Avatar, Card, DetailScreen, Section } from '../../components';
import { AccessCard } from '../../features/members/AccessCard';
import { positionOf } from '../../features/members/berth';
import { BerthFacts } from '../../features/members/BerthFacts';
import { ManagersOnly } from '../../features/members/ManagersOnly';
import { useEmails } from '../../features/members/managing';
import { MemberRecords } from '../../features/members/MemberRecords';
import { StatusPill } from '../../features/members/roster';
import { HandInNotices } from '../../features/recovery/HandInNotices';
import { useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function MemberDetail({ route, navigation }: ScreenProps<'Member'>) {
  const { t } = useTranslation(['members', 'common']);
  const { memberId } = route.params;
  const emails = useEmails();
  const email = emails.data?.[memberId] ?? t(emails.error ? 'emailOffline' : 'common:loading');

  return (
    <DetailScreen
      title={t('member')}
      record={useRecord('members', memberId)}
      historyOf={{ table: 'members', id: memberId }}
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
          <AccessCard member={member} />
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
          <MemberRecords member={member} />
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
