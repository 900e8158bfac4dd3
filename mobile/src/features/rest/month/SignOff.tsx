import { standingSignature, type MonthSigning, type RestMonth } from '@sternlight/domain';
import { Card, Section, Steps, type Step } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDateTime } from '../../../utils/format';
import { SignatureView } from '../../signature';

/** The month's two signatures. One that no longer covers the record is named, but not shown. */
export function SignOff({ month: { seafarer, master, recorded } }: { month: RestMonth }) {
  const { t } = useTranslation('rest');

  const stepOf = (title: string, signing: MonthSigning | undefined, next: boolean): Step => {
    const signature = standingSignature(signing);
    if (signature) {
      const body = <SignatureView signature={signature} />;
      return { title, state: 'done', caption: t('signOff.signed'), body };
    }
    const caption = signing
      ? t('signOff.changed', {
          count: signing.changed.length,
          when: formatDateTime(signing.signature.at),
        })
      : t('signOff.notSigned');
    return { title, caption, state: next ? 'current' : 'waiting' };
  };
  return (
    <Section title={t('signOff.title')}>
      <Card>
        <Steps
          steps={[
            stepOf(t('signOff.seafarer'), seafarer, recorded.length > 0),
            stepOf(t('signOff.master'), master, standingSignature(seafarer) !== null),
          ]}
        />
      </Card>
    </Section>
  );
}
