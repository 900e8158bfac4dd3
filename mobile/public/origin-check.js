// Apart from the app's bundle, which cannot start without the storage of a secure context.
if (!window.isSecureContext) {
  document.getElementById('root').hidden = true;
  document.getElementById('insecure-origin').hidden = false;
}
