import { existsSync } from 'node:fs';
import { run, whenChanged } from './steps.js';

await whenChanged({ name: 'install', inputs: ['package-lock.json'], outputs: [] }, () => {
  console.error('Installing packages…');
  // `npm ci` starts by deleting node_modules, so it is only for the first install.
  run(`npm ${existsSync('node_modules') ? 'install' : 'ci'} --include=dev --loglevel=error`);
});
