import { run } from './steps.js';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

run(`expo export --platform ios --platform android --output-dir .expo/phone ${bytecode}`, {
  cwd: 'mobile',
});
