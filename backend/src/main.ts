import { StartupError } from './core/startup-error.ts';
import { startServer } from './server.ts';

try {
  const { url, close } = await startServer(process.env);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void close().then(() => process.exit(0)));
  }
  console.log(`Sternlight is running at ${url}`);
} catch (error) {
  console.error('Sternlight could not start.');
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
