/** React Native compresses the body itself, and drops the header unless it is given text. */
export const gzipBody = (head: string) => (tail: string) => Promise.resolve(head + tail);
