import { useNavigation } from '@react-navigation/native';
import {
  groupBy,
  medicalGapCause,
  withoutValidMedical,
  type Certificate,
  type Member,
} from '@sternlight/domain';
import { Notice } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';

/** Names those of a crew who have no valid medical, and why. */
export function CrewMedicals(props: { crew: readonly Member[]; certificates: Certificate[] }) {
  const { t } = useTranslation('certificates');
  const gaps = withoutValidMedical(props.crew, props.certificates, useToday());
  if (gaps.length === 0) return null;
  const lines = [...groupBy(gaps, medicalGapCause)].map(([cause, alike]) => {
    const names = alike.map(({ member }) => member.displayName).join(', ');
    return `${t(`medical.${cause}`)}: ${names}`;
  });
  return (
    <Notice
      tone="red"
      icon="medkit"
      title={t('medical.gaps', { count: gaps.length })}
      message={lines.join('\n')}
    />
  );
}

/** Says that one person has no valid medical, and leads to the form that puts it right. */
export function HolderMedical(props: { holder: Member; certificates: Certificate[] }) {
  const { t } = useTranslation(['certificates', 'common']);
  const navigation = useNavigation();
  const [gap] = withoutValidMedical([props.holder], props.certificates, useToday());
  if (!gap) return null;
  const cause = medicalGapCause(gap);
  const { label, ...params } = {
    none: { label: t('medical.add'), memberId: gap.member.id, type: 'medical' },
    expired: { label: t('detail.renew'), renewsId: gap.medical?.id },
    undated: { label: t('common:edit'), certificateId: gap.medical?.id },
  }[cause];
  return (
    <Notice
      tone="red"
      icon="medkit"
      title={t(`medical.${cause}`)}
      action={{ label, onPress: () => navigation.navigate('CertificateForm', params) }}
    />
  );
}
