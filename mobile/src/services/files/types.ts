import type { KeptFile } from '../../database/repositories/files';

/** Enough of a file to find its bytes. */
export type Shelved = Pick<KeptFile, 'memberId' | 'id' | 'fileName' | 'mime'>;

export interface Posting {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** Where the bytes of files are kept: the app's own folder on a phone, IndexedDB in a browser. */
export interface Shelf {
  /** The size of what a picker or the camera has handed over. */
  measure(uri: string): Promise<number>;
  /** Reads the whole of that. */
  bytesAt(uri: string): Promise<Uint8Array>;
  /** Copies that into the app's own storage. */
  keep(file: Shelved, uri: string): Promise<void>;
  /** Lets go of a picker's passing copy, or of an address from `uriOf`. */
  release(uri: string): void;
  /** How much of a file is here. */
  sizeOf(file: Shelved): Promise<number>;
  append(file: Shelved, offset: number, bytes: ArrayBuffer): Promise<void>;
  remove(file: Shelved): Promise<void>;
  uriOf(file: Shelved): Promise<string>;
  /** A part of a file, in the form in which the PDF viewer can be sent it: base64 on a phone. */
  read(file: Shelved, begin: number, end: number): Promise<string | ArrayBuffer>;
  /** Sends a file as the multipart field `file`. Rejects only when no answer comes. */
  post(file: Shelved, posting: Posting): Promise<{ status: number; body: string }>;
  /** Hands a file out under its own name: to the share sheet, or as a browser's download. */
  share(file: Shelved): Promise<void>;
  /** Hands out a file that the app has just made, and does not keep. */
  handOut(file: Pick<Shelved, 'fileName' | 'mime'>, bytes: Uint8Array): Promise<void>;
}
