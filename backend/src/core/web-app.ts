import { existsSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { Controller, Get, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, RequestHandler, Response } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { Public } from './caller.ts';
import { ApiError } from './errors.ts';
import { InjectSettings, type Settings } from './settings.ts';

/** Expo names bundles and assets after their content, so those never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
/** This page states a stricter policy of its own, which names its one inline script by hash. */
const PDF_VIEWER = /^pdf-viewer\.\w+\.html/;

/** Serves the built web app, from a `.br` or `.gz` twin where a file has one. */
export const webFiles = (folder: string): RequestHandler =>
  expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders(response, path) {
        const forGood = HASHED_NAME.test(basename(path));
        response.setHeader(
          'Cache-Control',
          forGood ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        if (PDF_VIEWER.test(basename(path))) {
          response.setHeader('Content-Security-Policy', "frame-ancestors 'self'");
        }
      },
    },
  });

/** Each screen has a URL of its own, and a browser that opens one gets the app's single page. */
@Public()
@ApiExcludeController()
@Controller()
export class WebPageController {
  constructor(@InjectSettings() private readonly settings: Settings) {}

  @Get('{*screen}')
  page(@Req() { headers, path }: Request, @Res() response: Response): void {
    const root = this.settings.WEB_DIR;
    const wantsPage = headers.accept?.includes('text/html') && !extname(path);
    if (!wantsPage || !existsSync(join(root, 'index.html'))) throw new ApiError('not_found');
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
  }
}
