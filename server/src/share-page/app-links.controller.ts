import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Access } from '../access/access.decorators.js';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';

/** Lets iOS and Android open share links in the app, where it is installed. */
@ApiExcludeController()
@Access('public')
@Controller('.well-known')
export class AppLinksController {
  constructor(@InjectConfig() private readonly config: Config) {}

  @Get('apple-app-site-association')
  getAppleAppSiteAssociation() {
    const { APPLE_TEAM_ID, APP_ID } = this.config;
    if (!APPLE_TEAM_ID) throw new ApiError('not_found', 'APPLE_TEAM_ID is not set');
    // Files below a link must stay in the browser, or Quick Look could not load them.
    const components = [{ '/': '/v/*/*', exclude: true }, { '/': '/v/*' }];
    return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } };
  }

  @Get('assetlinks.json')
  getAndroidAssetLinks() {
    const { ANDROID_CERTIFICATE_FINGERPRINTS, APP_ID } = this.config;
    if (!ANDROID_CERTIFICATE_FINGERPRINTS) {
      throw new ApiError('not_found', 'ANDROID_CERTIFICATE_FINGERPRINTS is not set');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ];
  }
}
