import type { CertificateType } from '../../records/certificates.ts';
import type { FieldsOf } from '../../records/registry.ts';
import type { CalendarDate } from '../../rules/calendar.ts';
import { findHoldings, type Certificate } from '../../rules/certificates/holdings.ts';
import { certificateKey, certificatePresetOf } from '../../rules/certificates/presets.ts';
import { ascending, groupBy } from '../../rules/collections.ts';
import { alphabetically } from '../../rules/text.ts';
import { expiryVerdict } from '../../status/deadline.ts';
import { column } from '../columns.ts';
import {
  keyOf,
  skip,
  type Candidate,
  type Existing,
  type Line,
  type Register,
  type Setting,
} from '../register.ts';
import type { RowReader } from '../row.ts';

type Details = FieldsOf<'certificates'>;

const TYPE_NAMES = { stcw: 'STCW', medical: 'Medical', licence: 'Licence', other: 'Other' };

const COLUMNS = [
  column(
    'title',
    'Certificate',
    'certificate name, certificate title, title, qualification, course, document, training, description',
  ),
  column(
    'memberId',
    'Holder',
    'crew member, crew name, crew, seafarer, full name, person, employee, member, name',
  ),
  column('type', 'Type', 'certificate type, category, kind', { words: TYPE_NAMES }),
  column('number', 'Number', 'certificate number, document number, licence number, reference, ref'),
  column('issuer', 'Issuer', 'issued by, issuing authority, issuing body, authority, provider'),
  column('issuedAt', 'Issue date', 'issued, date issued, issue, valid from', { isDate: true }),
  column(
    'expiresAt',
    'Expiry date',
    'expiry, expires, expiration, expiration date, exp, exp date, valid until, valid to, valid till',
    { isDate: true },
  ),
] as const;

const CLEARS = 'This certificate has expired, and this row clears that.';

function typeIn(row: RowReader): CertificateType | undefined {
  const text = String(row.plain('type')).toLowerCase().replace('license', 'licence');
  if (Object.hasOwn(TYPE_NAMES, text)) return text as CertificateType;
  if (!text) return undefined;
  return (
    certificatePresetOf(text)?.type ?? row.refuse('type', 'Write STCW, Medical, Licence or Other.')
  );
}

const qualification = (title: string) => certificateKey(certificatePresetOf(title)?.title ?? title);

/** A certificate is known by its holder, title and issue date, and among such twins by its number. */
function keysOf(memberId?: string, title = '', issuedAt?: string, number?: string) {
  const key = keyOf(memberId, qualification(title), issuedAt);
  return [keyOf(key, number), key];
}

function read(row: RowReader, { today }: Setting): Candidate {
  const [title, holder] = [row.line('title'), row.line('memberId')];
  const memberId = holder
    ? row.name('person', 'memberId', holder)
    : row.refuse('memberId', 'This is required.');
  const preset = certificatePresetOf(title ?? '');
  const issuedAt = row.date('issuedAt', today);
  const values = {
    type: typeIn(row),
    number: row.line('number'),
    issuer: row.line('issuer'),
    expiresAt: row.date('expiresAt'),
  };
  return {
    keys: keysOf(memberId, title, issuedAt, values.number),
    values,
    whenNew: { memberId, title, issuedAt, type: preset?.type ?? 'other' },
    notes:
      preset?.years && !values.expiresAt ? ['This usually expires, but no date is given.'] : [],
  };
}

const hasExpired = ({ expiresAt }: Partial<Details>, today: CalendarDate) =>
  !!expiresAt && expiryVerdict(expiresAt, today).level === 'red';

/** Licences from two issuers, such as two flags' endorsements, are held side by side. */
const lineageOf = ({ memberId, title, type, issuer }: Details) =>
  keyOf(memberId, qualification(title), type === 'medical' || type === 'stcw' ? '' : issuer);

/** Of one person's certificates for one thing, the latest is added, and renews the one they hold. */
function linkRenewals(added: Line[], current: Certificate[], today: CalendarDate): void {
  const held = groupBy(current, lineageOf);
  const rows = added.map((line) => ({ line, details: line.fields as Details }));
  for (const [lineage, group] of groupBy(rows, ({ details }) => lineageOf(details))) {
    const own = held.get(lineage) ?? [];
    const latest = [...own, ...group.map(({ details }) => details)]
      .map(({ issuedAt }) => issuedAt)
      .sort(ascending)
      .at(-1);
    const old = own.length === 1 ? own[0] : undefined;
    for (const { line, details } of group) {
      if (details.issuedAt !== latest) {
        skip(line, 'This person has a later certificate of this name.');
      } else if (old && old.issuedAt < details.issuedAt && (details.expiresAt || !old.expiresAt)) {
        line.fields.renewsId = old.id;
        line.clears = hasExpired(old, today) && !hasExpired(details, today);
        line.notes.push(line.clears ? CLEARS : 'This renews the one that they hold.');
      }
    }
  }
}

export async function certificatesRegister(setting: Setting): Promise<Register> {
  const { source, people, today } = setting;
  const names = new Map(people.map(({ key, name }) => [key, name]));
  const holdings = await findHoldings(source, [...names.keys()]);
  const current = holdings.map(({ certificate }) => certificate);
  const order = ({ memberId, title }: Certificate) => `${names.get(memberId)} ${title}`;

  const existingOf = (record: Certificate): Existing => ({
    record,
    keys: keysOf(record.memberId, record.title, record.issuedAt, record.number),
    cells: { ...record, memberId: names.get(record.memberId) },
    revise(values) {
      const clears = hasExpired(record, today) && !hasExpired({ ...record, ...values }, today);
      return { values, clears, notes: clears ? [CLEARS] : [] };
    },
  });
  return {
    name: 'Crew certificates',
    table: 'certificates',
    columns: COLUMNS,
    needs: [['title'], ['memberId'], ['issuedAt']],
    names: people,
    existing: current.sort((a, b) => alphabetically(order(a), order(b))).map(existingOf),
    examples: [
      {
        title: 'Seafarer medical (ENG1)',
        memberId: 'Example Person',
        type: 'medical',
        number: 'M-48213',
        issuer: 'MCA',
        issuedAt: '2025-05-19',
        expiresAt: '2027-05-18',
      },
      {
        title: 'Elementary first aid',
        memberId: 'Example Person',
        type: 'stcw',
        number: 'EFA-0771',
        issuedAt: '2022-02-03',
      },
    ],
    read: (row) => [read(row, setting)],
    review: (added) => linkRenewals(added, current, today),
  };
}
