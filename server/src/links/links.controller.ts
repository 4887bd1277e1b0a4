import { Body, Controller, Get, Param, Patch, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access, CurrentUserId } from '../access/access.decorators.js';
import { idSchema } from '../http/common.schemas.js';
import { JsonResponse } from '../http/response.decorators.js';
import {
  type CreateLinkRequest,
  createLinkSchema,
  type CreateLinksRequest,
  createLinksSchema,
  linkListSchema,
  linkPageSchema,
  linkSchema,
  linkViewsSchema,
  type ListLinksQuery,
  listLinksQuerySchema,
  type UpdateLinkRequest,
  updateLinkSchema,
} from './link.schemas.js';
import { LinksService } from './links.service.js';

@Controller('links')
@Access('session_or_api_key')
export class LinksController {
  constructor(private readonly links: LinksService) {}

  @Get()
  @ApiOperation({ summary: 'List links, newest first' })
  @JsonResponse(200, linkPageSchema)
  listLinks(
    @CurrentUserId() userId: string,
    @Query({ schema: listLinksQuerySchema }) query: ListLinksQuery,
  ) {
    return this.links.listLinks(userId, query);
  }

  @Post()
  @ApiOperation({ summary: 'Create a link' })
  @JsonResponse(201, linkSchema)
  createLink(
    @CurrentUserId() userId: string,
    @Body({ schema: createLinkSchema }) body: CreateLinkRequest,
  ) {
    return this.links.createLink(userId, body);
  }

  @Post('batch')
  @ApiOperation({ summary: 'Create one link for each model, or none if any fails' })
  @JsonResponse(201, linkListSchema)
  async createLinks(
    @CurrentUserId() userId: string,
    @Body({ schema: createLinksSchema }) body: CreateLinksRequest,
  ) {
    return { items: await this.links.createLinks(userId, body) };
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a link' })
  @JsonResponse(200, linkSchema)
  getLink(@CurrentUserId() userId: string, @Param('id', { schema: idSchema }) id: string) {
    return this.links.getLink(userId, id);
  }

  @Get(':id/views')
  @ApiOperation({ summary: 'List views for each of the last 30 days (UTC), oldest first' })
  @JsonResponse(200, linkViewsSchema)
  listLinkViews(@CurrentUserId() userId: string, @Param('id', { schema: idSchema }) id: string) {
    return this.links.listDailyViews(userId, id);
  }

  @Patch(':id')
  @ApiOperation({
    summary: 'Pause, resume or extend a link, raise its view limit, or set its Buy button',
    description: '`extend` adds to the later of now and `expiresAt`, up to 90 days from now.',
  })
  @JsonResponse(200, linkSchema)
  updateLink(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: updateLinkSchema }) body: UpdateLinkRequest,
  ) {
    return this.links.updateLink(userId, id, body);
  }

  @Post(':id/revoke')
  @ApiOperation({ summary: 'Revoke a link permanently' })
  @JsonResponse(200, linkSchema)
  revokeLink(@CurrentUserId() userId: string, @Param('id', { schema: idSchema }) id: string) {
    return this.links.revokeLink(userId, id);
  }
}
