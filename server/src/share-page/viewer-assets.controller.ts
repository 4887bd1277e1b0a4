import path from 'node:path';
import { Controller, Get, Param, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { Access } from '../access/access.decorators.js';
import { ApiError } from '../http/api-error.js';
import { ViewerAssets } from './viewer-assets.js';
import { VIEWER_DIRECTORY, VIEWER_URL_PATH } from './viewer-manifest.js';

/** Best first. The build writes each asset once per encoding, with the encoding as its suffix. */
const ENCODINGS = ['br', 'gzip'];

@ApiExcludeController()
@Access('public')
@Controller(VIEWER_URL_PATH)
export class ViewerAssetsController {
  constructor(private readonly assets: ViewerAssets) {}

  @Get(':fileName')
  getViewerAsset(
    @Param('fileName', { schema: z.string() }) fileName: string,
    @Req() request: Request,
    @Res() response: Response,
  ): void {
    if (!this.assets.manifest.fileNames.includes(fileName)) {
      throw new ApiError('not_found', 'No such asset');
    }
    const encoding = ENCODINGS.find((name) => request.acceptsEncodings(name));
    if (encoding) response.set('Content-Encoding', encoding);
    response.vary('Accept-Encoding').type(path.extname(fileName));
    response.sendFile(encoding ? `${fileName}.${encoding}` : fileName, {
      root: VIEWER_DIRECTORY,
      maxAge: '1y',
      immutable: true,
    });
  }
}
