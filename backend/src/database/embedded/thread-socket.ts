import { Duplex } from 'node:stream';
import type { Worker } from 'node:worker_threads';

/** What the `pg` driver takes for a socket. It leads to the embedded database's thread. */
export class ThreadSocket extends Duplex {
  private readonly receive = (reply: Uint8Array) => void (reply.length > 0 && this.push(reply));

  constructor(private readonly thread: Worker) {
    super();
    thread.on('message', this.receive);
    this.once('finish', () => this.destroy());
    this.once('close', () => thread.off('message', this.receive));
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}

  ref(): void {}

  override _read(): void {}

  override _writev(chunks: { chunk: Buffer }[], done: () => void): void {
    this.thread.postMessage(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    done();
  }
}
