export { common } from './common';
export { navigation } from './navigation';
