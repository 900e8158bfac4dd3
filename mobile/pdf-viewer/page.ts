import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  PasswordResponses,
  PDFDataRangeTransport,
  TouchManager,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { FromViewer, ToViewer } from '../src/features/files/viewing/messages';

declare global {
  var ReactNativeWebView: { postMessage(message: string): void } | undefined;
}

const RANGE_BYTES = 256 * 1024;
/** While a zoom goes on the page is stretched, and it is drawn again after this long. */
const drawingDelay = 200;

function tell(message: FromViewer) {
  if (globalThis.ReactNativeWebView)
    globalThis.ReactNativeWebView.postMessage(JSON.stringify(message));
  else parent.postMessage(message, location.origin);
}

function bytesOf(base64: string) {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}
const embedded = (id: string) => bytesOf(document.getElementById(id)?.textContent ?? '');

class EmbeddedResources {
  fetch = ({ filename }: { filename: string }) => Promise.resolve(embedded(filename));
}

/** Asks the app for only those parts of the file that the pages in view need. */
class AppTransport extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number) {
    tell({ type: 'read', begin, end });
  }
}

const container = document.getElementById('scroller') as HTMLDivElement;
const eventBus = new EventBus();
const linkService = Object.assign(new PDFLinkService({ eventBus }), { externalLinkEnabled: false });
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
});
linkService.setViewer(viewer);

let page = 1;
let transport: AppTransport | undefined;
let unlock: ((password: string) => void) | undefined;

async function open(sizeBytes: number) {
  const worker = new Blob([embedded('worker')], { type: 'text/javascript' });
  GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(worker));
  GlobalWorkerOptions.workerPort.onerror = () => tell({ type: 'failed' });
  transport = new AppTransport(sizeBytes, null);
  const loading = getDocument({
    range: transport,
    rangeChunkSize: RANGE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    BinaryDataFactory: EmbeddedResources,
  });
  loading.onPassword = (answer: typeof unlock, reason: number) => {
    unlock = answer;
    tell({ type: 'locked', wrong: reason === PasswordResponses.INCORRECT_PASSWORD });
  };
  const pdf = await loading.promise;
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);
}

function obey(message: ToViewer) {
  switch (message.type) {
    case 'open':
      page = message.page;
      return open(message.sizeBytes).catch(() => tell({ type: 'failed' }));
    case 'bytes': {
      const { begin, bytes } = message;
      return transport?.onDataRange(
        begin,
        typeof bytes === 'string' ? bytesOf(bytes) : new Uint8Array(bytes),
      );
    }
    case 'password':
      return unlock?.(message.password);
    case 'goTo':
      return linkService.goToPage(message.page);
    case 'zoom':
      return viewer.updateScale({
        scaleFactor: message.factor,
        origin: [innerWidth / 2, innerHeight / 2],
      });
  }
}

/** A page that lies hidden under another screen has no size, and loses its place. */
function fit() {
  if (!viewer.getPageView(0) || !container.offsetParent) return;
  const reading = page;
  if ((viewer.currentScaleValue || 'auto') === 'auto') viewer.currentScaleValue = 'auto';
  if (container.scrollTop === 0 || viewer.currentPageNumber !== reading)
    viewer.currentPageNumber = reading;
  viewer.update();
}

const tellPlace = () => tell({ type: 'place', page, pages: viewer.pagesCount });
eventBus.on('pagechanging', () => {
  page = viewer.currentPageNumber;
  tellPlace();
});
eventBus.on('pagesinit', fit);
eventBus.on('pagesinit', tellPlace);
new ResizeObserver(fit).observe(container, { box: 'border-box' });

new TouchManager({
  container,
  signal: new AbortController().signal,
  onPinching: (origin: number[], before: number, now: number) =>
    viewer.updateScale({ scaleFactor: now / before, origin, drawingDelay }),
});

// A trackpad's pinch arrives as the wheel with Ctrl held.
container.addEventListener('wheel', (event) => {
  if (!event.ctrlKey) return;
  event.preventDefault();
  const origin = [event.clientX, event.clientY];
  viewer.updateScale({ scaleFactor: Math.exp(-event.deltaY / 300), origin, drawingDelay });
});

// Android's web view sends its messages to the document, so they are caught on their way down.
addEventListener(
  'message',
  ({ data, source }: MessageEvent<unknown>) => {
    if (globalThis.ReactNativeWebView) void obey(JSON.parse(data as string) as ToViewer);
    else if (source === parent) void obey(data as ToViewer);
  },
  { capture: true },
);
tell({ type: 'ready' });
