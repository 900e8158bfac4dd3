import { formatDate, REST_BREACH_CODES, type Signature, type SplitRule } from '@sternlight/domain';
import { i18n } from '../../../i18n';
import {
  CELL_PADDING,
  contentWidth,
  shorten,
  type Block,
  type Report,
  type Section,
} from '../../../services/reports';
import { dayTable } from './dayTable';
import type { RestSheetInput, SheetPerson } from './input';
import { linesOf, type SheetLine } from './month';
import { Notes } from './notes';
import { letterOf, t } from './words';

const WIDTH = contentWidth('landscape');
const FACT_COLUMNS = 12;
/** A signer's name may run on to a second line of their box, and no further. */
const SIGNER_WIDTH = 240;

const monthName = ({ month }: RestSheetInput) => formatDate(`${month}-01`, 'MMMM yyyy');

function particulars(
  person: SheetPerson,
  input: RestSheetInput,
  lines: readonly SheetLine[],
  notes: Notes,
): Block {
  const fact = (label: string, text: string, span: number) => {
    const width = (WIDTH * span) / FACT_COLUMNS - 3 * CELL_PADDING.regular.x;
    return { label, span, value: notes.fit({ about: label, text }, width, 'strong') };
  };
  const approvers = new Set(lines.flatMap(({ approval }) => approval?.by ?? []));
  return {
    kind: 'facts',
    columns: FACT_COLUMNS,
    facts: [
      fact(t('fact.ship'), input.vessel.name, 4),
      fact(t('fact.flag'), input.vessel.flag, 3),
      fact(t('fact.imo'), input.vessel.imo ?? '', 1),
      fact(t('fact.law'), input.law || t('usualLaw'), 4),
      fact(t('fact.seafarer'), person.name, 4),
      fact(t('fact.rank'), person.rank, 3),
      fact(t('fact.watchkeeper'), i18n.t(person.watchkeeper ? 'yes' : 'no'), 1),
      fact(t('fact.approvers'), [...approvers].join(', '), 4),
    ],
  };
}

function signatures(person: SheetPerson, notes: Notes): Block {
  const box = (label: string, signature: Signature | null) => ({
    label,
    signature: signature && {
      ...signature,
      name: notes.fit({ about: label, text: signature.name }, SIGNER_WIDTH, 'small'),
    },
  });
  return {
    kind: 'signatures',
    declaration: t('declaration'),
    boxes: [
      box(t('signature.seafarer'), person.seafarerSignature),
      box(t('signature.master'), person.masterSignature),
    ],
  };
}

function key(splitRule: SplitRule, { count }: Notes): Block {
  const rules = REST_BREACH_CODES.map((code) => `(${letterOf(code)}) ${t(`key.${code}`)}`);
  const reading = t('key.reading', {
    reading: t(`reading.${splitRule}`),
    meaning: t(`meaning.${splitRule}`),
  });
  const attached = count > 0 ? t('notes.attached', { count }) : '';
  return {
    kind: 'paragraph',
    style: 'note',
    text: `${t('key.breaches')} ${rules.join('; ')}. ${attached}\n${reading} ${t('key.marks')}`,
  };
}

function sectionsOf(person: SheetPerson, input: RestSheetInput): Section[] {
  const month = monthName(input);
  const page = {
    orientation: 'landscape',
    subject: t('subject', { month, name: shorten(person.name, WIDTH / 3, 'heading') }),
    footer: t('footer', {
      today: formatDate(input.today),
      month,
      ship: input.vessel.name,
      name: person.name,
    }),
  } as const;

  const lines = linesOf(person, input);
  const notes = new Notes();
  const top = [particulars(person, input, lines, notes), dayTable(lines, notes)];
  const foot = signatures(person, notes);
  const record = {
    ...page,
    title: t('title'),
    blocks: [...top, key(input.splitRule, notes), foot],
  };
  return notes.count === 0
    ? [record]
    : [record, { ...page, title: t('notes.title'), blocks: notes.blocks() }];
}

/** The IMO/ILO model record of hours of rest: one landscape page for each person's month. */
export function restSheet(input: RestSheetInput): Report {
  const [first, ...others] = input.people;
  const name = first && others.length === 0 ? first.name : input.vessel.name;
  return {
    title: t('fileTitle', { month: monthName(input), name }),
    sections: input.people.flatMap((person) => sectionsOf(person, input)),
  };
}
