import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access } from '../access/access.decorators.js';
import { createPageSchema } from '../http/pagination.js';
import { JsonResponse } from '../http/response.decorators.js';
import { SUBSCRIPTION_PLANS, subscriptionPlanSchema } from './subscription-plan.js';

@Controller('plans')
@Access('public')
export class PlansController {
  @Get()
  @ApiOperation({ summary: 'List the subscription plans and their limits' })
  @JsonResponse(200, createPageSchema('SubscriptionPlanPage', subscriptionPlanSchema))
  listPlans() {
    return { items: Object.values(SUBSCRIPTION_PLANS), nextCursor: null };
  }
}
