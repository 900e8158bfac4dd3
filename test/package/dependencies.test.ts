import { expect, test } from 'vitest';
import backend from '../../backend/package.json';
import root from '../../package.json';

test('the package depends on just what the server does, since npm installs no workspaces from it', () => {
  expect(root.dependencies).toEqual(backend.dependencies);
});
