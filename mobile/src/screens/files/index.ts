export { FileScreen } from './FileScreen';
export { StorageScreen } from './StorageScreen';
