import { Module } from '@nestjs/common';
import { EmailCodesModule } from '../email-codes/email-codes.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccessTokenService } from './access-token.service.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { RefreshTokensRepository } from './refresh-tokens.repository.js';

@Module({
  imports: [EmailCodesModule, UsersModule],
  controllers: [AuthController],
  providers: [AccessTokenService, AuthService, RefreshTokensRepository],
  exports: [AccessTokenService],
})
export class AuthModule {}
