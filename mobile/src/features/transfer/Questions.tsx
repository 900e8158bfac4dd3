import { useNavigation } from '@react-navigation/native';
import type { Vessel } from '@sternlight/domain';
import type { Question, Register } from '@sternlight/domain/transfer';
import { Card, Chips, FieldFrame, Section, Select, Stack } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { translateSentence, useTranslation } from '../../i18n';

/** A wrongly matched column can raise thousands. More appear as these are answered. */
const MOST_OPEN = 12;
const MOST_CHIPS = 5;

interface Props {
  questions: readonly Question[];
  register: Register;
  vessel: Vessel | null;
  onAnswer: (id: string, answer: string) => void;
}

export function Questions({ questions, register, vessel, onAnswer }: Props) {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { can } = useViewer();
  if (questions.length === 0) return null;

  const later = new Set(questions.filter(({ answer }) => answer === undefined).slice(MOST_OPEN));
  const addEngine = vessel &&
    can('edit', 'vessels', vessel) &&
    questions.some(({ kind }) => kind === 'engine') && {
      label: t('questions.addEngine'),
      onPress: () => navigation.navigate('VesselForm', { vesselId: vessel.id }),
    };
  const hints = {
    date: t('questions.wholeColumn'),
    number: t('questions.wholeColumn'),
    engine: register.names.length === 0 ? t('questions.noEngines') : undefined,
    person: t('questions.personHint'),
  };

  function draw({ id, kind, text, options, answer, column: key }: Question) {
    const column = translateSentence(
      register.columns.find((each) => each.key === key)?.title ?? '',
    );
    const label = text ? t(`questions.${kind}`, { text, column }) : t('questions.unnamed');
    const Chooser = options.length > MOST_CHIPS ? Select : Chips;
    return (
      <FieldFrame key={id} label={label} hint={hints[kind]}>
        <Chooser
          label={label}
          options={options.map(({ key, name }) => ({ value: key, label: translateSentence(name) }))}
          value={answer}
          onChange={(chosen: string) => onAnswer(id, chosen)}
        />
      </FieldFrame>
    );
  }
  return (
    <Section title={t('questions.title')} action={addEngine}>
      <Card>
        <Stack gap="xl">{questions.filter((question) => !later.has(question)).map(draw)}</Stack>
      </Card>
    </Section>
  );
}
