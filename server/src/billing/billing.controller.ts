import { Body, Controller, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access, CurrentUserId } from '../access/access.decorators.js';
import { EmptyResponse, JsonResponse } from '../http/response.decorators.js';
import {
  type AppleNotification,
  appleNotificationSchema,
  type Entitlement,
  entitlementSchema,
  type PurchaseRequest,
  purchaseRequestSchema,
} from './billing.schemas.js';
import { BillingService } from './billing.service.js';

@ApiTags('Billing')
@Controller('billing')
export class BillingController {
  constructor(private readonly billing: BillingService) {}

  @Post('purchases')
  @Access('session')
  @ApiOperation({ summary: 'Verifies a store purchase and grants its plan. Safe to repeat.' })
  @JsonResponse(200, entitlementSchema)
  redeemPurchase(
    @CurrentUserId() userId: string,
    @Body({ schema: purchaseRequestSchema }) request: PurchaseRequest,
  ): Promise<Entitlement> {
    return this.billing.redeemPurchase(userId, request);
  }

  @Post('apple/notifications')
  @Access('public')
  @ApiOperation({ summary: 'Receives App Store Server Notifications V2.' })
  @EmptyResponse()
  receiveAppleNotification(
    @Body({ schema: appleNotificationSchema }) { signedPayload }: AppleNotification,
  ): Promise<void> {
    return this.billing.receiveAppleNotification(signedPayload);
  }
}
