import { Body, Controller, Get, Logger, Param, Post, Req, Res } from '@nestjs/common';
import {
  ApiExcludeEndpoint,
  ApiOperation,
  ApiProduces,
  ApiResponse,
  ApiTags,
} from '@nestjs/swagger';
import type { Request, Response } from 'express';
import QRCode from 'qrcode';
import { z } from 'zod';
import { Access } from '../access/access.decorators.js';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { JsonResponse } from '../http/response.decorators.js';
import { FileSender } from '../model-files/file-sender.js';
import { isCrawler } from './is-crawler.js';
import { type Page, PageRenderer } from './page-renderer.js';
import {
  type OpenedLink,
  openedLinkSchema,
  type OpenLinkRequest,
  openLinkRequestSchema,
  type ShareFileParameters,
  shareFileParametersSchema,
} from './share-page.schemas.js';
import { parseSlug, SharePageService } from './share-page.service.js';
import { isFrame, VisitorCookie } from './visitor-cookie.js';

const STATUS_BY_PAGE_STATE: Record<Page['state'], number> = {
  ready: 200,
  preview: 200,
  preparing: 202,
  missing: 404,
  ended: 410,
  failed: 422,
  unavailable: 503,
};

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'no-store',
  'Cross-Origin-Resource-Policy': 'cross-origin',
  // Any site may frame the page, and the page may contact no other host.
  'Content-Security-Policy': [
    "default-src 'self' blob: data:",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; '),
};

const FILE_HEADERS = {
  // Revalidation makes a pause or revoke take effect at once.
  'Cache-Control': 'private, no-cache',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

const segmentOptions = { schema: z.string() };

@ApiTags('Share page')
@Access('public')
@Controller('v/:slug')
export class SharePageController {
  private readonly logger = new Logger(SharePageController.name);

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly sharePage: SharePageService,
    private readonly pageRenderer: PageRenderer,
    private readonly visitorCookie: VisitorCookie,
    private readonly fileSender: FileSender,
  ) {}

  @Get()
  @ApiOperation({ summary: 'The web viewer. Counts a view once per browser per 30 minutes.' })
  @ApiProduces('text/html')
  @ApiResponse({ status: 200, description: 'The model' })
  @ApiResponse({ status: 202, description: 'The share files are being prepared' })
  @ApiResponse({ status: 410, description: 'The link is no longer available' })
  async getSharePage(
    @Param('slug', segmentOptions) slug: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const isViewer = request.method === 'GET' && !isCrawler(request.get('User-Agent') ?? '');
    const visitorId = isViewer ? this.visitorCookie.identifyVisitor(request, response) : null;
    // A shopper gets a page, not the API's JSON error, when the database is down.
    const page = await this.sharePage.visitLink(slug, visitorId).catch((error: unknown): Page => {
      this.logger.error(`Reading a link failed: ${String(error)}`);
      return { state: 'unavailable' };
    });

    // The preparing page polls with HEAD, which must answer with the status that GET would.
    const isStatusCheck = page.state === 'preview' && request.method === 'HEAD';
    const state = isStatusCheck ? page.link.shareState : page.state;

    response.removeHeader('X-Frame-Options');
    response
      .status(STATUS_BY_PAGE_STATE[state])
      .set(PAGE_HEADERS)
      .end(this.pageRenderer.renderPage(page, isFrame(request)));
  }

  @Post('open')
  @ApiOperation({ summary: 'Opens a link in the app. Counts a view like the web viewer.' })
  @JsonResponse(200, openedLinkSchema)
  async openLink(
    @Param('slug', segmentOptions) slug: string,
    @Body({ schema: openLinkRequestSchema }) { visitorId }: OpenLinkRequest,
  ): Promise<OpenedLink> {
    const visit = await this.sharePage.visitLink(slug, visitorId);
    if (visit.state === 'missing' || visit.state === 'preview') {
      throw new ApiError('not_found', 'No link has this slug');
    }
    if (visit.state !== 'ready') return visit;

    const { PUBLIC_URL } = this.config;
    return {
      ...visit.link,
      state: 'ready',
      glbUrl: `${PUBLIC_URL}${visit.filesPath}/compatible.glb`,
      usdzUrl: `${PUBLIC_URL}${visit.filesPath}/model.usdz`,
      posterUrl: `${PUBLIC_URL}/v/${visit.link.slug}/poster.jpg`,
    };
  }

  @Get('files/:token/:fileName')
  @ApiExcludeEndpoint()
  async getShareFile(
    @Param({ schema: shareFileParametersSchema }) { slug, token, fileName }: ShareFileParameters,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const file = await this.sharePage.getShareFile(slug, token, fileName);
    await this.fileSender.sendFile(request, response.set(FILE_HEADERS), file);
  }

  @Get('poster.jpg')
  @ApiExcludeEndpoint()
  async getPoster(
    @Param('slug', segmentOptions) slug: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const poster = await this.sharePage.getPoster(slug);
    await this.fileSender.sendFile(request, response.set(FILE_HEADERS), poster);
  }

  @Get('qr.svg')
  @ApiExcludeEndpoint()
  async getQrCode(
    @Param('slug', { schema: z.string().max(64) }) slug: string,
    @Res() response: Response,
  ): Promise<void> {
    const pageUrl = `${this.config.PUBLIC_URL}/v/${parseSlug(slug)}`;
    const svg = await QRCode.toString(pageUrl, { type: 'svg' });
    response.type('svg').set('Cache-Control', 'public, max-age=86400').send(svg);
  }
}
