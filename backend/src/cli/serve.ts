import { startServer } from '../server.ts';

export async function serve(): Promise<void> {
  const { url, close } = await startServer(process.env).catch((error: unknown) => {
    console.error('Sternlight could not start.');
    throw error;
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void close().then(() => process.exit(0)));
  }
  console.log(`Sternlight is running at ${url}`);
}
