import { IMPORT_LIMITS, templateOf } from '@sternlight/domain/transfer';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import {
  Button,
  Card,
  IconSquare,
  MenuGroup,
  MenuRow,
  Notice,
  RecordsSkeleton,
  Row,
  Stack,
  Text,
} from '../../components';
import { useTranslation } from '../../i18n';
import { describeError } from '../../utils/format';
import { FORMATS, handOutSpreadsheet, openSpreadsheet, type OpenedFile } from './spreadsheets';
import { useRegister, type Subject } from './useRegister';

interface Props {
  subject: Subject;
  onOpened: (file: OpenedFile) => void;
}

export function ChooseFile({ subject, onOpened }: Props) {
  const { kind, icon } = subject;
  const { t } = useTranslation('transfer');
  const [refusal, setRefusal] = useState<{ title: string; message: string }>();
  const register = useRegister(subject);
  if (!register) return <RecordsSkeleton rows={2} />;

  const pick = async () => {
    // Every file is offered, since phones know a CSV by several types.
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!picked) return;
    setRefusal(undefined);
    try {
      onOpened(await openSpreadsheet(picked, register));
    } catch (error) {
      setRefusal({
        title: t('choose.unreadable', { name: picked.name }),
        message: describeError(error),
      });
    }
  };

  const templateName = t('out.template', { name: t(`kinds.${kind}`) });
  return (
    <>
      <Card>
        <Row>
          <IconSquare icon={icon} />
          <Stack grow>
            <Text variant="heading" role="heading" aria-level={2}>
              {t('choose.title')}
            </Text>
          </Stack>
        </Row>
        <Text tone="muted">{`${t(`choose.${kind}`)} ${t('choose.promise')}`}</Text>
        {refusal && <Notice tone="red" {...refusal} />}
        <Button large icon="document-attach-outline" label={t('choose.pick')} onPress={pick} />
        <Text variant="caption" tone="muted" centered>
          {t('choose.limits', IMPORT_LIMITS)}
        </Text>
      </Card>
      <MenuGroup title={t('choose.templates')}>
        {FORMATS.map(({ format, icon }) => (
          <MenuRow
            key={format}
            icon={icon}
            label={t(`choose.${format}`)}
            chevron={false}
            onPress={() => handOutSpreadsheet(templateName, templateOf(register), format)}
          />
        ))}
      </MenuGroup>
    </>
  );
}
