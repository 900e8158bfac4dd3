import { LevelPill, Row, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';

export function MatrixKey() {
  const { t } = useTranslation('certificates');
  return (
    <Stack gap="sm">
      <Row gap="xs" wrap>
        {(['red', 'amber', 'green'] as const).map((level) => (
          <LevelPill key={level} level={level} label={t(`matrix.legend.${level}`)} />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {t('matrix.hint')}
      </Text>
    </Stack>
  );
}
