/** What pdf.js needs to read a PDF, and Node has only from version 22. */

function supply(owner, name, value) {
  if (!(name in owner)) Object.defineProperty(owner, name, { value });
}

supply(Promise, 'withResolvers', () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
});

supply(ArrayBuffer.prototype, 'transferToFixedLength', function (length) {
  return this.slice(0, length);
});
