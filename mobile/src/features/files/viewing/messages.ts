import type { Ref } from 'react';

/** What the app and the page that draws PDFs (mobile/pdf-viewer) say to each other. */

export type ToViewer =
  | { type: 'open'; sizeBytes: number; page: number }
  | { type: 'bytes'; begin: number; bytes: string | ArrayBuffer }
  | { type: 'password'; password: string }
  | { type: 'goTo'; page: number }
  | { type: 'zoom'; factor: number };

export type FromViewer =
  | { type: 'ready' }
  | { type: 'read'; begin: number; end: number }
  | { type: 'locked'; wrong: boolean }
  | { type: 'place'; page: number; pages: number }
  | { type: 'failed' };

export interface FrameHandle {
  send(message: ToViewer): void;
}

export interface FrameProps {
  ref: Ref<FrameHandle>;
  title: string;
  onMessage: (message: FromViewer) => void;
}
