import { Module } from '@nestjs/common';
import { ModelFilesModule } from '../model-files/model-files.module.js';
import { AppLinksController } from './app-links.controller.js';
import { FileTokenSigner } from './file-token-signer.js';
import { PageRenderer } from './page-renderer.js';
import { SharePageController } from './share-page.controller.js';
import { SharePageRepository } from './share-page.repository.js';
import { SharePageService } from './share-page.service.js';
import { ViewerAssetsController } from './viewer-assets.controller.js';
import { ViewerAssets } from './viewer-assets.js';
import { VisitorCookie } from './visitor-cookie.js';

@Module({
  imports: [ModelFilesModule],
  controllers: [AppLinksController, SharePageController, ViewerAssetsController],
  providers: [
    FileTokenSigner,
    PageRenderer,
    SharePageRepository,
    SharePageService,
    ViewerAssets,
    VisitorCookie,
  ],
})
export class SharePageModule {}
