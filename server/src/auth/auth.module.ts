import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { AppleAuthService } from './apple-auth.service.js';
import { AppleNoncesRepository } from './apple-nonces.repository.js';
import { AttemptLimiter } from './attempt-limiter.js';
import { AuthController } from './auth.controller.js';
import { PasswordAuthService } from './password-auth.service.js';
import { PasswordResetService } from './password-reset.service.js';
import { PasswordResetsRepository } from './password-resets.repository.js';
import { SessionTokens } from './session-tokens.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    AppleAuthService,
    AppleNoncesRepository,
    AttemptLimiter,
    PasswordAuthService,
    PasswordResetService,
    PasswordResetsRepository,
    SessionTokens,
    SessionsRepository,
    SessionsService,
  ],
  exports: [AppleAuthService, SessionsService],
})
export class AuthModule {}
