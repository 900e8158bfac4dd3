@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The app draws the ground, in its own theme. */
:root {
  color-scheme: normal;
}

#scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline-offset: -2px;
  touch-action: pan-x pan-y;
  scrollbar-color: gray transparent;
}

.pdfViewer .canvasWrapper {
  box-shadow: 0 1px 4px rgb(0 0 0 / 18%);
}
