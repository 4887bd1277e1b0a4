import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import type { User } from './user.schemas.js';
import { UsersRepository } from './users.repository.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly users: UsersRepository,
  ) {}

  async getUser(userId: string): Promise<User> {
    return requireUser(await this.users.find(userId));
  }

  /**
   * Runs `operation` in a transaction that holds the user's row lock. One user's writes therefore
   * run one at a time on all instances, which keeps a limit check valid until its write commits.
   */
  runLocked<Result>(userId: string, operation: (user: User) => Promise<Result>): Promise<Result> {
    return this.database.runInTransaction(async () =>
      operation(requireUser(await this.users.findForUpdate(userId))),
    );
  }
}

function requireUser(user: User | undefined): User {
  if (!user) throw new ApiError('unauthorized', 'The account was deleted');
  return user;
}
