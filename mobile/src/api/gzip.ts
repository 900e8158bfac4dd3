/** Makes the body for a request that says `Content-Encoding: gzip`. */
type Gzip = (text: string) => Promise<string | ArrayBuffer>;

/** None on iOS, where reports differ on whether React Native compresses such a body by itself. */
export const gzipBody: Gzip | undefined = undefined;
