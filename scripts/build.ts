import { parseArgs } from 'node:util';
import { run, whenChanged } from './steps.js';

const { values } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });
const shared = ['package-lock.json', 'tsconfig.base.json', 'scripts', 'domain'];

await whenChanged(
  {
    name: 'server',
    inputs: [...shared, 'backend'],
    outputs: ['domain/dist/index.js', 'backend/dist/main.js'],
  },
  () => {
    console.error('Building the server…');
    run('tsc --build backend');
  },
);

const appSources = [
  'App.tsx',
  'app.config.ts',
  'assets',
  'babel.config.js',
  'index.ts',
  'metro.config.js',
  'package.json',
  'pdf-viewer',
  'public',
  'src',
].map((name) => `mobile/${name}`);

if (!values['server-only']) {
  await whenChanged(
    { name: 'web', inputs: [...shared, ...appSources], outputs: ['mobile/dist/sw.js'] },
    async () => {
      console.error('Building the web app. The first time takes a few minutes…');
      const { buildWebApp } = await import('./webApp.ts');
      await buildWebApp();
    },
  );
}
