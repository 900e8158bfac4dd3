import { parseArgs } from 'node:util';
import { simulate } from './simulate.ts';

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '1000' }, from: { type: 'string', default: '1' } },
});
// Thousands of requests fail on purpose, and their stack traces would take a tenth of the run.
if (Number(values.seeds) > 1) Error.stackTraceLimit = 0;
const [seeds, from] = [Number(values.seeds), Number(values.from)];
if (!(seeds >= 1 && from >= 0)) throw new Error('--seeds and --from take whole numbers.');

for (let done = 0; done < seeds; done++) {
  if (done > 0 && done % 500 === 0) console.log(`${done} of ${seeds}`);
  await simulate(from + done);
}
console.log(`${seeds} passed, 0 failed`);
