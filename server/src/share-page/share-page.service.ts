import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { JobRunner } from '../jobs/job-runner.js';
import type { StoredFile } from '../model-files/model-file.js';
import { SHARE_FILES, type ShareFileName } from '../share-files/share-file-name.js';
import { FileTokenSigner } from './file-token-signer.js';
import { type SharedLink, SharePageRepository } from './share-page.repository.js';
import type { EndReason } from './share-page.schemas.js';

/** Chat apps and people append punctuation to a link, so what follows the slug is ignored. */
const SLUG_PATTERN = /^[\w-]+/;

export type Visit =
  /** `filesPath` is the signed directory of the share files. */
  | { state: 'ready'; link: SharedLink; filesPath: string }
  /** An active link, read without a visitor. It has no files and is not counted. */
  | { state: 'preview'; link: SharedLink }
  | { state: 'ended'; reason: EndReason }
  | { state: 'preparing' }
  | { state: 'failed' }
  | { state: 'missing' };

@Injectable()
export class SharePageService implements OnModuleInit {
  constructor(
    private readonly repository: SharePageRepository,
    private readonly fileTokenSigner: FileTokenSigner,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerSchedule('delete_expired_visits', '17 * * * *', () =>
      this.repository.deleteExpiredVisits(),
    );
  }

  async visitLink(slugSegment: string, visitorId: string | null): Promise<Visit> {
    const slug = parseSlug(slugSegment);
    const link = await this.repository.visitLink(slug, visitorId);
    if (!link) return { state: 'missing' };

    if (link.isAdmitted) {
      const token = this.fileTokenSigner.createToken(slug, link.shareRevision);
      return { state: 'ready', link, filesPath: `/v/${slug}/files/${token}` };
    }
    if (link.status !== 'active') return { state: 'ended', reason: link.status };
    if (visitorId === null) return { state: 'preview', link };
    if (link.shareState !== 'ready') return { state: link.shareState };
    // The link was active when read, and another visitor took the last view before the lock.
    return { state: 'ended', reason: 'limit_reached' };
  }

  async getShareFile(slug: string, token: string, fileName: ShareFileName): Promise<StoredFile> {
    const shareRevision = this.fileTokenSigner.verifyToken(slug, token);
    const file =
      shareRevision === undefined
        ? undefined
        : await this.repository.findShareFile(slug, shareRevision, SHARE_FILES[fileName].kind);
    if (!file) throw new ApiError('not_found', 'The file URL is invalid or no longer available');
    return file;
  }

  async getPoster(slugSegment: string): Promise<StoredFile> {
    const poster = await this.repository.findPoster(parseSlug(slugSegment));
    if (!poster) throw new ApiError('not_found', 'The link has no poster');
    return poster;
  }
}

export function parseSlug(slugSegment: string): string {
  return SLUG_PATTERN.exec(slugSegment)?.[0] ?? '';
}
