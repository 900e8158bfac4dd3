import { formatDate } from '@sternlight/domain';
import { Card, Facts, Section } from '../../components';
import { useTranslation } from '../../i18n';
import type { RegisterEntry } from './queries';

export function ItemFacts({ entry }: { entry: RegisterEntry }) {
  const { t } = useTranslation('safety');
  const { item, lastServicedAt, nextServiceAt } = entry;
  const { expiresAt, serial, serviceMonths, notes } = item;
  return (
    <Section title={t('item.details')}>
      <Card>
        <Facts
          items={[
            { label: t('fields.expiresAt'), value: expiresAt && formatDate(expiresAt) },
            { label: t('fields.serial'), value: serial },
            {
              label: t('fields.serviceMonths'),
              value: serviceMonths && t('item.months', { count: serviceMonths }),
            },
            {
              label: t('fields.lastServicedAt'),
              value: lastServicedAt && formatDate(lastServicedAt),
            },
            !!nextServiceAt && {
              label: t('fields.nextServiceAt'),
              value: formatDate(nextServiceAt),
            },
            !!notes && { label: t('fields.notes'), value: notes, full: true },
          ]}
        />
      </Card>
    </Section>
  );
}
