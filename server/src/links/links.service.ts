import assert from 'node:assert';
import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { type Page, readPage } from '../http/pagination.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import { getDerivationJobKey, UNLINKED_PRIORITY_OFFSET } from '../models/derive-share-files.job.js';
import { SUBSCRIPTION_PLANS } from '../plans/subscription-plan.js';
import type { User } from '../users/user.schemas.js';
import { UsersService } from '../users/users.service.js';
import { applyLinkAction } from './link-actions.js';
import { toLinkResponse } from './link-response.js';
import type {
  CreateLinkRequest,
  CreateLinksRequest,
  Link,
  LinkViews,
  ListLinksQuery,
  UpdateLinkRequest,
} from './link.schemas.js';
import { type LinkRow, LinksRepository } from './links.repository.js';

const VIEW_HISTORY_DAYS = 30;
const SLUG_LENGTH = 10;
// Omits 0, O, 1, I and l, which are easy to confuse on a printed tag.
const SLUG_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz';

/** Each write is applied first and checked after; an exceeded limit rolls the transaction back. */
@Injectable()
export class LinksService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly jobs: JobsRepository,
    private readonly links: LinksRepository,
    private readonly usersService: UsersService,
  ) {}

  async listLinks(ownerId: string, query: ListLinksQuery): Promise<Page<Link>> {
    const { items, nextCursor } = await readPage(
      (limit) => this.links.list(ownerId, query, limit),
      (row) => `${row.sequenceNumber}`,
    );
    return { items: items.map((row) => toLinkResponse(row, this.config.PUBLIC_URL)), nextCursor };
  }

  async getLink(ownerId: string, id: string): Promise<Link> {
    return toLinkResponse(await this.getRow(ownerId, id), this.config.PUBLIC_URL);
  }

  async listDailyViews(ownerId: string, id: string): Promise<LinkViews> {
    const link = await this.getRow(ownerId, id);
    return { items: await this.links.listDailyViews(link.id, VIEW_HISTORY_DAYS) };
  }

  async createLink(ownerId: string, { modelId, ...settings }: CreateLinkRequest): Promise<Link> {
    const [link] = await this.createLinks(ownerId, { ...settings, modelIds: [modelId] });
    assert(link, 'createLinks returns one link for each model');
    return link;
  }

  createLinks(ownerId: string, request: CreateLinksRequest): Promise<Link[]> {
    return this.usersService.runLocked(ownerId, async (owner) => {
      await this.assertLinkableModels(ownerId, request.modelIds);
      assertViewLimitWithinPlan(owner, request.viewLimit);
      const ids = await this.links.insertMany(ownerId, request, request.modelIds.map(createSlug));
      await this.assertActiveLinksWithinPlan(owner);
      const jobKeys = request.modelIds.map(getDerivationJobKey);
      await this.jobs.removePriorityOffset(jobKeys, UNLINKED_PRIORITY_OFFSET);
      const rows = await this.links.listByIds(ids);
      return rows.map((row) => toLinkResponse(row, this.config.PUBLIC_URL));
    });
  }

  updateLink(ownerId: string, id: string, request: UpdateLinkRequest): Promise<Link> {
    return this.usersService.runLocked(ownerId, async (owner) => {
      const stored = await this.getRow(ownerId, id);
      await this.links.update(id, applyLinkAction(stored, request));
      const link = await this.getLink(ownerId, id);

      const isRenewal = request.action === 'extend' || request.action === 'raise_limit';
      if (isRenewal) assertViewLimitWithinPlan(owner, link.viewLimit);
      if (link.status === 'active' && (isRenewal || stored.status !== 'active')) {
        await this.assertActiveLinksWithinPlan(owner);
      }
      return link;
    });
  }

  async revokeLink(ownerId: string, id: string): Promise<Link> {
    await this.links.revoke(ownerId, id);
    return this.getLink(ownerId, id);
  }

  private async getRow(ownerId: string, id: string): Promise<LinkRow> {
    const row = await this.links.find(ownerId, id);
    if (!row) throw new ApiError('not_found', `No link with id ${id}`);
    return row;
  }

  private async assertLinkableModels(ownerId: string, modelIds: string[]): Promise<void> {
    const models = await this.links.listLinkableModels(ownerId, modelIds);
    for (const modelId of modelIds) {
      const model = models.find(({ id }) => id === modelId);
      if (!model) throw new ApiError('not_found', `No model with id ${modelId}`);
      if (!model.hasFile) {
        throw new ApiError('model_not_uploaded', `Model ${modelId} has no file yet`);
      }
    }
  }

  private async assertActiveLinksWithinPlan({ id, planId }: User): Promise<void> {
    const { maxActiveLinks } = SUBSCRIPTION_PLANS[planId];
    if ((await this.links.countActive(id)) > maxActiveLinks) {
      throw new ApiError(
        'plan_limit',
        `maxActiveLinks of the ${planId} plan is ${maxActiveLinks}`,
        { limit: 'active_links' },
      );
    }
  }
}

function assertViewLimitWithinPlan({ planId }: User, viewLimit: number): void {
  const { maxViewsPerLink } = SUBSCRIPTION_PLANS[planId];
  if (viewLimit > maxViewsPerLink) {
    throw new ApiError(
      'plan_limit',
      `maxViewsPerLink of the ${planId} plan is ${maxViewsPerLink}`,
      { limit: 'views_per_link' },
    );
  }
}

function createSlug(): string {
  return Array.from(
    { length: SLUG_LENGTH },
    () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)],
  ).join('');
}
