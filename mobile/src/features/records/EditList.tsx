import { useState } from 'react';
import { Button, Facts, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import type { EditInWords } from './describe';

/** An import is one operation of hundreds of records. */
const FIRST_PARTS = 5;
const FURTHER_PARTS = 25;
/** The characters that fit in half a row. */
const SHORT_VALUE = 24;

/** What one operation holds, record by record, under a title that names its first part. */
export function EditList({ parts }: { parts: readonly EditInWords[] }) {
  const { t } = useTranslation('more');
  const [shown, setShown] = useState(FIRST_PARTS);
  return (
    <>
      {parts.slice(0, shown).map(({ what, subject, facts }, index) => (
        <Stack key={index} gap="sm">
          {index > 0 && (
            <Text variant="overline" tone="muted">
              {what}
            </Text>
          )}
          {!!subject && <Text variant="strong">{subject}</Text>}
          {facts.length > 0 && (
            <Facts
              items={facts.map((fact) => ({ ...fact, full: fact.value.length > SHORT_VALUE }))}
            />
          )}
        </Stack>
      ))}
      {parts.length > shown && (
        <Button
          variant="quiet"
          label={t('attention.andMore', { count: parts.length - shown })}
          onPress={() => setShown(shown + FURTHER_PARTS)}
        />
      )}
    </>
  );
}
