import { penPath, SIGNATURE_BOX, signatureStrokes } from '@sternlight/domain';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { shorten } from './measure';
import type {
  BasicBlock,
  Block,
  Cell,
  Drawing,
  Facts,
  Piece,
  SignatureBox,
  Signatures,
  Table,
} from './model';
import { CELL_PADDING, INK, LINE_HEIGHT, TEXT_STYLES } from './paper';

const t = i18n.getFixedT(null, 'reports');

const SIGNATURE_HEIGHT = 30;

const labelled = (label: string, ...content: Piece[]): Cell => ({
  content: [{ text: label, style: 'label' }, ...content],
});

function factsTable({ columns, facts }: Facts): Table {
  const rows: Cell[][] = [];
  let free = 0;
  facts.forEach(({ label, value, span = 1 }, index) => {
    if (free === 0) {
      rows.push([]);
      free = columns;
    }
    const next = facts[index + 1];
    const endsRow = !next || span + (next.span ?? 1) > free;
    const taken = endsRow ? free : span;
    rows.at(-1)?.push({ ...labelled(label, { text: value || '–', style: 'strong' }), span: taken });
    free -= taken;
  });
  return {
    kind: 'table',
    columns: Array.from({ length: columns }, () => ({})),
    rows: rows.map((cells) => ({ cells })),
  };
}

const space = (height: number): Drawing => ({ width: 1, height, shapes: [] });

function handwriting(image: string): Drawing {
  const scale = SIGNATURE_HEIGHT / SIGNATURE_BOX.height;
  const scaled = (length: number) => Number((length * scale).toFixed(2));
  const strokes = signatureStrokes(image).map((stroke) =>
    stroke.map(({ x, y }) => ({ x: scaled(x), y: scaled(y) })),
  );
  return {
    width: scaled(SIGNATURE_BOX.width),
    height: SIGNATURE_HEIGHT,
    shapes: [{ path: penPath(strokes), stroke: INK.black, strokeWidth: 0.8 }],
  };
}

function typedName(name: string, width: number): Piece[] {
  const margin = space((SIGNATURE_HEIGHT - TEXT_STYLES.heading.size * LINE_HEIGHT) / 2);
  return [
    margin,
    { text: shorten(name, width, 'heading'), style: 'heading', oneLine: true },
    margin,
  ];
}

function signatureCell({ label, signature }: SignatureBox, width: number): Cell {
  if (!signature) {
    return labelled(label, space(SIGNATURE_HEIGHT), { text: t('notSigned'), style: 'note' });
  }
  const { name, image, at } = signature;
  const when = formatDateTime(at, 0);
  return labelled(label, ...(image ? [handwriting(image)] : typedName(name, width)), {
    text: t(image ? 'signedByHand' : 'signedByTyping', { when, name }),
    style: 'small',
  });
}

function signaturesTable({ declaration, boxes }: Signatures, width: number): Table {
  const lead = declaration
    ? [labelled(t('declaration'), { text: declaration, style: 'small' })]
    : [];
  const boxWidth = width / (lead.length + boxes.length) - 2 * CELL_PADDING.regular.x;
  const cells = [...lead, ...boxes.map((box) => signatureCell(box, boxWidth))];
  return { kind: 'table', columns: cells.map(() => ({})), rows: [{ cells }] };
}

/** Lays facts and signatures out as tables, so that they look alike from both renderers. */
export function basicBlock(block: Block, width: number): BasicBlock {
  if (block.kind === 'facts') return factsTable(block);
  return block.kind === 'signatures' ? signaturesTable(block, width) : block;
}
