// npm runs this after every install in a clone, and in the copy that it makes to install from a git
// URL. Only that copy has to be built, and there npm is at work for a project in another folder.
import { run } from './steps.js';

if (process.env.npm_config_local_prefix !== process.cwd()) run('tsx scripts/build.ts');
