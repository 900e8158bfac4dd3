// Loaded into a thread before its own code. Notes each finished fsync in the file FSYNC_TALLY.
const fs = process.getBuiltinModule('node:fs');
const { fsyncSync } = fs;

fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  if (process.env.FSYNC_TALLY) fs.appendFileSync(process.env.FSYNC_TALLY, 'fsync\n');
};
process.getBuiltinModule('node:module').syncBuiltinESMExports();
