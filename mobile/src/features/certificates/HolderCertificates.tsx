import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Icon, NoRecord, Row, Screen, Stack, Text } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { CertificateList } from './CertificateList';
import { HolderMedical } from './MedicalNotice';
import { useCurrentCertificates } from './queries';

/** One person's certificates, as a screen. It is all that crew and engineers see. */
export function HolderCertificates({ memberId }: { memberId: string }) {
  const { t } = useTranslation('certificates');
  const navigation = useNavigation();
  const { can, me } = useViewer();
  const holder = useRecord('members', memberId);
  const holders = useMemo(() => (holder ? [holder] : []), [holder]);
  const certificates = useCurrentCertificates([{ id: memberId }]);
  const isMine = memberId === me.id;
  const title = t(isMine ? 'mine' : 'theirs');

  if (!holder || !can('read', 'certificates', { memberId })) {
    return (
      <Screen title={title}>
        <NoRecord loading={holder === undefined || !certificates} />
      </Screen>
    );
  }
  const header = (
    <>
      {isMine && (
        <Row gap="sm">
          <Icon name="lock-closed-outline" size={16} tone="muted" />
          <Stack grow>
            <Text variant="caption" tone="muted">
              {t('list.privacy')}
            </Text>
          </Stack>
        </Row>
      )}
      {certificates && <HolderMedical holder={holder} certificates={certificates} />}
    </>
  );
  return (
    <CertificateList
      {...{ title, header, holders, certificates }}
      subtitle={holder.displayName}
      scope={{ memberId }}
      add={{
        label: t('form.add'),
        onPress: () => navigation.navigate('CertificateForm', { memberId }),
      }}
    />
  );
}
