import { randomUUID, webcrypto } from 'node:crypto';

export { randomUUID };
export const getRandomValues = (array) => webcrypto.getRandomValues(array);
