import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { createSecretKey } from 'node:crypto';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { AccessTokenService } from './access-token.service.js';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [SETTINGS],
      // A string secret would be parsed into a key again for every token.
      useFactory: (settings: Settings) => ({
        secret: createSecretKey(settings.JWT_SECRET, 'utf8'),
      }),
    }),
  ],
  providers: [AccessTokenService],
  exports: [AccessTokenService],
})
export class AuthModule {}
