/** React Native compresses the body itself, and drops the header unless it is given text. */
export const gzipBody = (text: string): Promise<string> => Promise.resolve(text);
