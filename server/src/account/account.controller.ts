import { Controller, Delete, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access, CurrentUserId } from '../access/access.decorators.js';
import { EmptyResponse, JsonResponse } from '../http/response.decorators.js';
import { accountSchema } from './account.schemas.js';
import { AccountService } from './account.service.js';

@Controller('account')
@Access('session')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  @ApiOperation({ summary: 'Get the user, plan, usage and subscription' })
  @JsonResponse(200, accountSchema)
  getAccount(@CurrentUserId() userId: string) {
    return this.account.getAccount(userId);
  }

  @Delete()
  @ApiOperation({ summary: 'Delete the account with all its records, files and links' })
  @EmptyResponse()
  deleteAccount(@CurrentUserId() userId: string) {
    return this.account.deleteAccount(userId);
  }
}
