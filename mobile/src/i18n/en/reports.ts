export const reports = {
  contents: 'Contents',
  declaration: 'Declaration',
  notSigned: 'Not signed',
  pageNumber: { page: 'Page', of: 'of' },
  signedByHand: 'Signed {{when}} UTC by {{name}}',
  signedByTyping: 'Typed {{when}} UTC by {{name}}',
};
