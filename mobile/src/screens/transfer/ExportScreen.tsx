import { exportOf } from '@sternlight/domain/transfer';
import { Blank, MenuGroup, MenuRow, Notice, RecordsSkeleton, Screen } from '../../components';
import { RegisterGate } from '../../features/transfer/RegisterGate';
import { FORMATS, handOutSpreadsheet } from '../../features/transfer/spreadsheets';
import { useRegister, type Subject } from '../../features/transfer/useRegister';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function Formats({ subject }: { subject: Subject }) {
  const { t } = useTranslation('transfer');
  const { can } = useViewer();
  const register = useRegister(subject);
  const title = `${subject.owner} ${t(`kinds.${subject.kind}`)} ${useToday()}`;

  if (!register) return <RecordsSkeleton rows={2} />;
  const [first] = register.existing;
  if (!first)
    return <Blank icon={subject.icon} title={t('out.empty')} message={t('out.emptyHint')} />;
  return (
    <>
      <MenuGroup title={t('out.records', { count: register.existing.length })}>
        {FORMATS.map(({ format, icon }) => (
          <MenuRow
            key={format}
            icon={icon}
            label={t(`out.${format}`)}
            caption={t(`out.${format}Hint`)}
            chevron={false}
            onPress={() => handOutSpreadsheet(title, exportOf(register), format)}
          />
        ))}
      </MenuGroup>
      {can('create', subject.table, first.record) && <Notice message={t('out.again')} />}
    </>
  );
}

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation('transfer');
  return (
    <RegisterGate
      purpose="export"
      params={route.params}
      onKind={(kind) => navigation.setParams({ kind })}
    >
      {(subject, kindChoice) => (
        <Screen narrow title={t('export')} subtitle={subject.owner}>
          {kindChoice}
          <Formats subject={subject} />
        </Screen>
      )}
    </RegisterGate>
  );
}
