import { useNavigation } from '@react-navigation/native';
import { Avatar, Pill, RecordCard, Stack } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useSession } from '../../../store/session';
import { positionOf } from '../../members/berth';

/** The members of a locked device, each leading to their PIN. */
export function SharerList() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const sharers = useSession((state) => state.sharers);
  return (
    <Stack>
      {sharers.map(({ member, lockedOut }) => (
        <RecordCard
          key={member.id}
          title={member.displayName}
          subtitle={positionOf(member)}
          leading={<Avatar name={member.displayName} />}
          pill={
            lockedOut && <Pill tone="amber" icon="lock-closed" label={t('shared.mustSignIn')} />
          }
          onPress={() => navigation.navigate('Unlock', { memberId: member.id })}
        />
      ))}
    </Stack>
  );
}
