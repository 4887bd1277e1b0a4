import { Body, Controller, Post, Req, UseGuards } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';
import { Access } from '../access/access.decorators.js';
import { readBearerToken } from '../access/read-bearer-token.js';
import { EmptyResponse, JsonResponse } from '../http/response.decorators.js';
import { AddressLimitGuard } from './address-limit.guard.js';
import { AppleAuthService } from './apple-auth.service.js';
import {
  appleNonceSchema,
  appleSessionSchema,
  type AppleSignInRequest,
  appleSignInSchema,
  type Credentials,
  loginSchema,
  type LogoutRequest,
  logoutSchema,
  type PasswordResetConfirmation,
  passwordResetConfirmationSchema,
  type PasswordResetRequest,
  passwordResetRequestSchema,
  type RefreshTokenRequest,
  refreshTokenRequestSchema,
  sessionSchema,
  signUpSchema,
} from './auth.schemas.js';
import { PasswordAuthService } from './password-auth.service.js';
import { PasswordResetService } from './password-reset.service.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
@Access('public')
export class AuthController {
  constructor(
    private readonly appleAuth: AppleAuthService,
    private readonly passwordAuth: PasswordAuthService,
    private readonly passwordReset: PasswordResetService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('signup')
  @UseGuards(AddressLimitGuard)
  @ApiOperation({ summary: 'Create an account and start a session' })
  @JsonResponse(201, sessionSchema)
  signUp(@Body({ schema: signUpSchema }) body: Credentials) {
    return this.passwordAuth.signUp(body);
  }

  @Post('login')
  @UseGuards(AddressLimitGuard)
  @ApiOperation({ summary: 'Start a session with email and password' })
  @JsonResponse(200, sessionSchema)
  logIn(@Body({ schema: loginSchema }) body: Credentials) {
    return this.passwordAuth.logIn(body);
  }

  @Post('refresh')
  @ApiOperation({ summary: 'Exchange a refresh token for new tokens' })
  @JsonResponse(200, sessionSchema)
  refreshSession(@Body({ schema: refreshTokenRequestSchema }) body: RefreshTokenRequest) {
    return this.sessions.refreshSession(body.refreshToken);
  }

  @Post('logout')
  @ApiOperation({ summary: 'End the session of `refreshToken`, or else of the Bearer token' })
  @EmptyResponse()
  logOut(@Body({ schema: logoutSchema }) body: LogoutRequest, @Req() request: Request) {
    return body?.refreshToken
      ? this.sessions.endSessionByRefreshToken(body.refreshToken)
      : this.sessions.endSessionByAccessToken(readBearerToken(request));
  }

  @Post('apple/nonce')
  @UseGuards(AddressLimitGuard)
  @ApiOperation({ summary: 'Create a single-use nonce for Sign in with Apple' })
  @JsonResponse(201, appleNonceSchema)
  async createAppleNonce() {
    return { nonce: await this.appleAuth.createNonce() };
  }

  @Post('apple')
  @UseGuards(AddressLimitGuard)
  @ApiOperation({ summary: 'Start a session with an Apple identity token' })
  @JsonResponse(200, appleSessionSchema)
  signInWithApple(@Body({ schema: appleSignInSchema }) body: AppleSignInRequest) {
    return this.appleAuth.signIn(body);
  }

  @Post('password-reset')
  @UseGuards(AddressLimitGuard)
  @ApiOperation({ summary: 'Email a one-time code, if the address has a password account' })
  @EmptyResponse()
  requestPasswordReset(@Body({ schema: passwordResetRequestSchema }) body: PasswordResetRequest) {
    return this.passwordReset.requestReset(body.email);
  }

  @Post('password-reset/confirm')
  @UseGuards(AddressLimitGuard)
  @ApiOperation({ summary: 'Set a new password, end every other session and start a new one' })
  @JsonResponse(200, sessionSchema)
  confirmPasswordReset(
    @Body({ schema: passwordResetConfirmationSchema }) body: PasswordResetConfirmation,
  ) {
    return this.passwordReset.confirmReset(body);
  }
}
