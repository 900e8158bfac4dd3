/** Begins the body of a request that says `Content-Encoding: gzip`. Its result ends it. */
type Gzip = (head: string) => (tail: string) => Promise<string | ArrayBuffer>;

/** None on iOS, where reports differ on whether React Native compresses such a body by itself. */
export const gzipBody: Gzip | undefined = undefined;
