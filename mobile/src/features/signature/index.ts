export { SignatureView } from './SignatureView';
export { SigningSheet } from './SigningSheet';
