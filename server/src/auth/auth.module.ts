import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { createSecretKey } from 'node:crypto';
import { EmailCodesModule } from '../email-codes/email-codes.module.js';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { UsersModule } from '../users/users.module.js';
import { AccessTokenService } from './access-token.service.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { RefreshTokensRepository } from './refresh-tokens.repository.js';

@Module({
  imports: [
    EmailCodesModule,
    UsersModule,
    JwtModule.registerAsync({
      inject: [SETTINGS],
      // A string secret would be parsed into a key again for every token.
      useFactory: (settings: Settings) => ({
        secret: createSecretKey(settings.JWT_SECRET, 'utf8'),
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [AccessTokenService, AuthService, RefreshTokensRepository],
  exports: [AccessTokenService],
})
export class AuthModule {}
