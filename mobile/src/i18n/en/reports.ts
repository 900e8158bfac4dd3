export const reports = {
  contents: 'Contents',
  declaration: 'Declaration',
  notSigned: 'Not signed',
  pageNumber: { page: 'Page', of: 'of' },
  signedByHand: 'Signed {{when}} by {{name}}',
  signedByTyping: 'Signed (typed) {{when}} by {{name}}',
};
