import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  )
  .find(existsSync);

/** The browser that Playwright drives. With none, it uses the one from `playwright install`. */
export const chromiumPath = process.env.CHROMIUM_PATH ?? onPath;
