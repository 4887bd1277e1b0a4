import { applyDecorators, Controller, Get, Param, Put, Query, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOperation, ApiResponse, ApiTags } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Access, type Caller, CurrentCaller, CurrentUserId } from '../access/access.decorators.js';
import { ApiError } from '../http/api-error.js';
import { idSchema } from '../http/common.schemas.js';
import { JsonResponse } from '../http/response.decorators.js';
import { FileSender } from '../model-files/file-sender.js';
import type { ModelFileKind } from '../model-files/model-file.js';
import { ModelFilesRepository } from '../model-files/model-files.repository.js';
import { assertCurrentFile, ModelUploadsService, type Upload } from './model-uploads.service.js';
import { type FileQuery, fileQuerySchema, modelSchema } from './model.schemas.js';
import { ModelsService } from './models.service.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };
const BINARY_CONTENT = { 'application/octet-stream': { schema: BINARY_SCHEMA } };

interface Download extends FileQuery {
  userId: string;
  modelId: string;
  /** In order of preference. */
  kinds: ModelFileKind[];
}

function UploadOperation(summary: string) {
  return applyDecorators(
    ApiOperation({ summary }),
    ApiConsumes('application/octet-stream'),
    ApiBody({ schema: BINARY_SCHEMA }),
    JsonResponse(200, modelSchema),
  );
}

function DownloadOperation(summary: string) {
  return applyDecorators(
    ApiOperation({ summary }),
    ApiResponse({ status: 200, description: 'The file', content: BINARY_CONTENT }),
    ApiResponse({ status: 206, description: 'The requested Range', content: BINARY_CONTENT }),
  );
}

@Controller('models/:id')
@ApiTags('Models')
@Access('session_or_api_key')
export class ModelTransfersController {
  constructor(
    private readonly fileSender: FileSender,
    private readonly modelFiles: ModelFilesRepository,
    private readonly models: ModelsService,
    private readonly uploads: ModelUploadsService,
  ) {}

  @Put('file')
  @UploadOperation('Upload the file that POST /models declared')
  uploadModelFile(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: idSchema }) modelId: string,
    @Query({ schema: fileQuerySchema }) { fileId }: FileQuery,
    @Req() request: Request,
  ) {
    return this.uploads.uploadOriginal({ caller, modelId, fileId, ...readBody(request) });
  }

  @Get('file')
  @DownloadOperation('Download the original file')
  async downloadModelFile(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) modelId: string,
    @Query({ schema: fileQuerySchema }) { fileId }: FileQuery,
    @Res() response: Response,
  ) {
    await this.sendFile(response, { userId, modelId, fileId, kinds: ['original'] });
  }

  @Put('glb')
  @UploadOperation('Upload a converted GLB, for a model with needsGlb')
  uploadModelGlb(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: idSchema }) modelId: string,
    @Query({ schema: fileQuerySchema }) { fileId }: FileQuery,
    @Req() request: Request,
  ) {
    return this.uploads.uploadGlb({ caller, modelId, fileId, ...readBody(request) });
  }

  @Get('glb')
  @DownloadOperation('Download the converted GLB')
  async downloadModelGlb(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) modelId: string,
    @Query({ schema: fileQuerySchema }) { fileId }: FileQuery,
    @Res() response: Response,
  ) {
    await this.sendFile(response, { userId, modelId, fileId, kinds: ['glb'] });
  }

  @Put('thumbnail')
  @UploadOperation('Upload a PNG, JPEG or WebP thumbnail of up to 5 MiB')
  uploadModelThumbnail(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: idSchema }) modelId: string,
    @Query({ schema: fileQuerySchema }) { fileId }: FileQuery,
    @Req() request: Request,
  ) {
    return this.uploads.uploadThumbnail({ caller, modelId, fileId, ...readBody(request) });
  }

  @Get('thumbnail')
  @DownloadOperation("Download the thumbnail, or else the share page's poster")
  async downloadModelThumbnail(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) modelId: string,
    @Query({ schema: fileQuerySchema }) { fileId }: FileQuery,
    @Res() response: Response,
  ) {
    await this.sendFile(response, {
      userId,
      modelId,
      fileId,
      kinds: ['thumbnail', 'share_poster'],
    });
  }

  private async sendFile(
    response: Response,
    { userId, modelId, fileId, kinds }: Download,
  ): Promise<void> {
    // The file is read first, so that a replacement in between fails the check of fileId.
    const files = await Promise.all(kinds.map((kind) => this.modelFiles.find(modelId, kind)));
    const file = files.find(Boolean);
    assertCurrentFile(await this.models.getModel(userId, modelId), fileId);
    if (!file) throw new ApiError('not_found', `Model ${modelId} has no ${kinds[0]} file`);
    response.set('Cache-Control', 'private, no-cache');
    await this.fileSender.sendFile(response.req, response, file);
  }
}

function readBody(request: Request): Pick<Upload, 'body' | 'contentLength'> {
  const contentLength = request.get('Content-Length');
  return {
    contentLength: contentLength === undefined ? undefined : Number(contentLength),
    // Destroying the request on a refused file would close the socket before the error is sent.
    body: request.iterator({ destroyOnReturn: false }),
  };
}
