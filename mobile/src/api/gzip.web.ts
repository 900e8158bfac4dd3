export function gzipBody(head: string) {
  const { readable, writable } = new CompressionStream('gzip');
  const [writer, body] = [writable.getWriter(), new Response(readable).arrayBuffer()];
  const write = (text: string) => writer.write(new TextEncoder().encode(text));
  const begun = write(head);
  return async (tail: string): Promise<ArrayBuffer> =>
    (await Promise.all([body, begun, write(tail), writer.close()]))[0];
}
