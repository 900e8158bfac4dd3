const { createHash } = require('node:crypto');
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const pdfjs = dirname(require.resolve('pdfjs-dist/package.json'));

/** What pdf.js would fetch as it goes: Asian character maps, standard fonts, and decoders of scans. */
const RESOURCES = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

const bundle = (entry) =>
  buildSync({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome110', 'safari16.4'],
    loader: { '.svg': 'empty', '.gif': 'empty' },
    logLevel: 'error',
  }).outputFiles[0].text;

const embedded = (id, content) =>
  `<script type="text/plain" id="${id}">${Buffer.from(content).toString('base64')}</script>`;

/** Packs pdf.js into one page that needs nothing else, for a phone's web view and a browser's frame. */
module.exports = function buildPdfViewer() {
  const script = bundle(join(__dirname, 'page.ts'));
  const resources = Object.entries(RESOURCES).flatMap(([folder, pattern]) =>
    readdirSync(join(pdfjs, folder))
      .filter((name) => pattern.test(name))
      .map((name) => embedded(name, readFileSync(join(pdfjs, folder, name)))),
  );
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src data:',
    "form-action 'none'",
  ];
  const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF</title>
<style>${bundle(join(__dirname, 'page.css'))}</style>
<div id="scroller" tabindex="0"><div class="pdfViewer"></div></div>
${embedded('worker', bundle(join(pdfjs, 'legacy/build/pdf.worker.min.mjs')))}
${resources.join('\n')}
<script>${script}</script>
</html>`;
  mkdirSync(join(__dirname, 'dist'), { recursive: true });
  writeFileSync(join(__dirname, 'dist/pdf-viewer.html'), page);
};
