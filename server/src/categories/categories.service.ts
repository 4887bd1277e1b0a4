import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { type Page, readPage } from '../http/pagination.js';
import { RecordDeleter } from '../sync/record-deleter.js';
import { assertNewerThanTombstone, isLiveRecord } from '../sync/sync-record.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { CategoriesRepository } from './categories.repository.js';
import type { Category } from './category.schemas.js';

const MAX_CATEGORIES_PER_ACCOUNT = 500;

@Injectable()
export class CategoriesService {
  constructor(
    private readonly categories: CategoriesRepository,
    private readonly recordDeleter: RecordDeleter,
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
  ) {}

  listCategories(ownerId: string, cursor: string | undefined): Promise<Page<Category>> {
    return readPage(
      (limit) => this.categories.list(ownerId, cursor, limit),
      (row) => row.id,
    );
  }

  /** Returns the stored category, which is not `category` when the stored one is newer. */
  saveCategory(category: Category): Promise<Category> {
    const { ownerId, id, updatedAt } = category;
    return this.usersService.runLocked(ownerId, async () => {
      const stored = await this.categories.find(ownerId, id);
      assertNewerThanTombstone(stored, updatedAt);
      if (!isLiveRecord(stored)) await this.assertBelowLimit(ownerId);
      else if (stored.updatedAt > updatedAt) return stored;
      return this.categories.save(category, await this.users.allocateChangeNumber(ownerId));
    });
  }

  deleteCategory(ownerId: string, id: string, deletedAt: string | undefined): Promise<void> {
    return this.recordDeleter.deleteRecord(this.categories, { ownerId, id, deletedAt });
  }

  private async assertBelowLimit(ownerId: string): Promise<void> {
    if ((await this.categories.count(ownerId)) >= MAX_CATEGORIES_PER_ACCOUNT) {
      throw new ApiError(
        'record_limit',
        `An account can have ${MAX_CATEGORIES_PER_ACCOUNT} categories`,
      );
    }
  }
}
