import { Injectable } from '@nestjs/common';
import { Eta } from 'eta';
import { type Config, InjectConfig } from '../config/config.js';
import { resolveServerPath } from '../server-path.js';
import { FILE_TOKEN_LIFETIME_MS } from './file-token-signer.js';
import type { SharedLink } from './share-page.repository.js';
import type { EndReason } from './share-page.schemas.js';
import type { Visit } from './share-page.service.js';
import { ViewerAssets } from './viewer-assets.js';

const ENDED_TITLE = 'This link is no longer available';
const ENDED_MESSAGES: Record<EndReason, string> = {
  paused: 'Its owner has paused it. Try again later, or ask them for a new link.',
  expired: 'It has expired. Ask the person or shop that shared it for a new link.',
  limit_reached:
    'It has reached its view limit. Ask the person or shop that shared it for a new link.',
  revoked: 'Its owner has turned it off. Ask them for a new link.',
};

const NOTICES = {
  preparing: {
    title: 'Preparing the model',
    message: 'This usually takes a few seconds. The page opens by itself when it’s ready.',
    isWaiting: true,
  },
  failed: {
    title: 'This model can’t be shown',
    message: 'Something is wrong with its file. Let the person or shop that shared it know.',
  },
  // The links of a deleted account leave no row, so their printed QR codes end here.
  missing: {
    title: ENDED_TITLE,
    message: 'It may have been removed, or part of the address may be missing.',
  },
  unavailable: {
    title: 'The page didn’t load',
    message: 'Something went wrong on our side. We’ll try again in a moment.',
    isWaiting: true,
  },
};

export type Page = Visit | { state: 'unavailable' };

/** Renders viewer/templates, which escape every interpolated value. */
@Injectable()
export class PageRenderer {
  private readonly eta = new Eta({ views: resolveServerPath('viewer/templates'), cache: true });

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly assets: ViewerAssets,
  ) {}

  renderPage(page: Page, isEmbedded: boolean): string {
    const [template, data] = this.selectTemplate(page);
    return this.eta.render(template, { ...data, isEmbedded, assets: this.assets.manifest });
  }

  private selectTemplate(page: Page): [template: string, data: object] {
    switch (page.state) {
      case 'ready': {
        const { link, filesPath } = page;
        const files = {
          webGlbPath: `${filesPath}/web.glb`,
          compatibleGlbPath: `${filesPath}/compatible.glb`,
          usdzPath: `${filesPath}/model.usdz`,
          lifetimeMs: FILE_TOKEN_LIFETIME_MS,
        };
        const model = this.describeModel(link);
        return ['./model', { title: link.name, model, files, buyUrl: link.buyUrl }];
      }
      case 'preview':
        return ['./preview', { title: page.link.name, model: this.describeModel(page.link) }];
      case 'ended': {
        const message = ENDED_MESSAGES[page.reason];
        return ['./notice', { title: ENDED_TITLE, message }];
      }
      case 'preparing':
      case 'failed':
      case 'missing':
      case 'unavailable':
        return ['./notice', NOTICES[page.state]];
    }
  }

  private describeModel({ slug, name, widthCm, heightCm, depthCm }: SharedLink) {
    const sides = [
      { axis: 'width', label: 'Width', lengthCm: widthCm, text: formatCm(widthCm) },
      { axis: 'depth', label: 'Depth', lengthCm: depthCm, text: formatCm(depthCm) },
      { axis: 'height', label: 'Height', lengthCm: heightCm, text: formatCm(heightCm) },
    ];
    const size = sides.map((side) => side.text).join(' × ');
    return {
      name,
      sides,
      description: `${size} cm. See it in your space, at true size.`,
      pagePath: `/v/${slug}`,
      pageUrl: `${this.config.PUBLIC_URL}/v/${slug}`,
      appUrl: `roomwright://v/${slug}`,
    };
  }
}

function formatCm(lengthCm: number): string {
  return String(Math.round(lengthCm * 10) / 10);
}
