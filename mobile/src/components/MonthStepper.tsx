import { formatDate, plusMonths } from '@sternlight/domain';
import { useTranslation } from '../i18n';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout/Stack';
import { Text } from './Text';

interface Props {
  /** `YYYY-MM`, as are `min`, `max` and what `onChange` is given. */
  month: string;
  min?: string;
  max?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, min, max, onChange }: Props) {
  const { t } = useTranslation();
  const firstDay = `${month}-01`;
  const step = (months: number) => onChange(formatDate(plusMonths(firstDay, months), 'yyyy-MM'));
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('month.previous')}
        disabled={min !== undefined && month <= min}
        onPress={() => step(-1)}
      />
      <Stack grow>
        <Text variant="heading" centered aria-live="polite">
          {formatDate(firstDay, 'MMMM yyyy')}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t('month.next')}
        disabled={max !== undefined && month >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}
