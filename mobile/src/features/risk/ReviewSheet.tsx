import { zodResolver } from '@hookform/resolvers/zod';
import { field, reviewingRisk, usualReviewDate, type RiskAssessment } from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { DateField, Form, notify, Sheet, Text } from '../../components';
import { save } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';

/** Submits an approved assessment again, with nothing new but its review date. */
export function ReviewSheet({ seen, onClose }: { seen: RiskAssessment; onClose: () => void }) {
  const { t } = useTranslation('risk');
  const { me } = useViewer();
  const today = useToday();
  const ahead = field.date.refine((date) => date > today, t('review.notAhead'));
  const form = useForm({
    resolver: zodResolver(z.object({ reviewDue: ahead })),
    defaultValues: { reviewDue: usualReviewDate(today) },
  });

  async function submit({ reviewDue }: { reviewDue: string }) {
    await save(
      ...reviewingRisk(seen, reviewDue, { memberId: me.id, at: new Date().toISOString() }),
    );
    notify.success(t('signOff.submitted'));
    onClose();
  }

  return (
    <Sheet open firm title={t('review.title')} onClose={onClose}>
      <Text tone="muted">{t('review.message')}</Text>
      <Form form={form} onSubmit={submit} submitLabel={t('review.submit')}>
        <DateField control={form.control} name="reviewDue" label={t('review.next')} min={today} />
      </Form>
    </Sheet>
  );
}
