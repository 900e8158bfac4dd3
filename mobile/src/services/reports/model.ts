import type { Signature } from '@sternlight/domain';
import type { Orientation, TextStyle } from './paper';

/** What a PDF says, apart from how it is rendered. Lengths are in points, and all text is plain. */
export interface Report {
  /** Names the file, and the report in the contents of a pack. */
  title: string;
  sections: Section[];
}

/** A part that starts on a new page, under its title. */
export interface Section {
  title: string;
  /** Set opposite the title: the vessel, person or period that the section is about. */
  subject?: string;
  orientation: Orientation;
  /** Runs along the foot of each page, beside its number. */
  footer: string;
  blocks: Block[];
}

export type Block = BasicBlock | Facts | Signatures;

/** The blocks that a renderer draws itself. The others are laid out as tables first. */
export type BasicBlock =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; text: string; style?: TextStyle }
  | { kind: 'contents'; entries: { title: string; section: number }[] }
  | { kind: 'space'; height: number }
  | { kind: 'pageBreak' }
  | Table;

/** Labelled values in boxes, `columns` to a row. */
export interface Facts {
  kind: 'facts';
  columns: number;
  facts: Fact[];
}

export interface Fact {
  label: string;
  value: string;
  /** How many columns it takes. */
  span?: number;
}

/** Signature boxes side by side, after the declaration that they attest. */
export interface Signatures {
  kind: 'signatures';
  declaration?: string;
  boxes: SignatureBox[];
}

export interface SignatureBox {
  label: string;
  /** Null leaves room to sign on paper. */
  signature: Signature | null;
}

export interface Table {
  kind: 'table';
  columns: Column[];
  rows: Row[];
  /** Small type and tight rows, for a form that must fit its page. */
  dense?: boolean;
}

export interface Column {
  /** Titles make a header, which repeats on each page. */
  title?: string | Drawing;
  width?: number;
  /** Columns without a `width` divide what is left by their shares, 1 unless given. */
  share?: number;
  align?: Alignment;
}

export type Alignment = 'left' | 'center' | 'right';

export interface Row {
  cells: (Piece | Cell)[];
  /** `struck` is for what was voided or superseded, and must stay readable. */
  look?: 'emphasised' | 'struck';
}

export interface Cell {
  /** Set one below the other. */
  content: Piece[];
  span?: number;
  /** White on black, so that it stands out on any photocopy. */
  flagged?: boolean;
}

export type Piece = string | Phrase | Drawing;

export interface Phrase {
  text: string;
  style?: TextStyle;
  /** Never wraps. Make it fit with `shorten`. */
  oneLine?: boolean;
}

/** A vector picture. Alone in a cell, it reaches the cell's edges. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
  /** Centred on `x`, with their baseline at `y`. For scales and keys, not for what users typed. */
  labels?: { text: string; x: number; y: number }[];
}

export interface Shape {
  /** SVG path data. */
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** How an exported report reached the person. From a print dialog they still have to save it. */
export type Delivery = 'shareSheet' | 'download' | 'printDialog';
