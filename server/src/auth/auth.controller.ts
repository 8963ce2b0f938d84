import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { RateLimit } from '../rate-limit/rate-limit.decorator.js';
import { localeRequestSchema, type LocaleRequest } from '../users/users.schemas.js';
import {
  accessTokenSchema,
  emailCodeRequestSchema,
  emailVerifyRequestSchema,
  refreshTokenRequestSchema,
  tokensSchema,
  type AccessToken,
  type EmailCodeRequest,
  type EmailVerifyRequest,
  type RefreshTokenRequest,
  type Tokens,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { CurrentUserId } from './current-user-id.decorator.js';
import { Public } from './public.decorator.js';

@Controller('auth')
export class AuthController {
  constructor(private readonly service: AuthService) {}

  @Post('anonymous')
  @Public()
  @RateLimit('signup')
  @ApiOperation({ summary: 'Create an anonymous account' })
  @ApiCreatedResponse({ standardSchema: tokensSchema })
  createAnonymousAccount(
    @Body({ schema: localeRequestSchema }) body: LocaleRequest,
  ): Promise<Tokens> {
    return this.service.createAnonymousAccount(body.locale);
  }

  @Post('refresh')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Issue a new access token; the refresh token stays valid' })
  @ApiOkResponse({ standardSchema: accessTokenSchema })
  refreshAccessToken(
    @Body({ schema: refreshTokenRequestSchema }) body: RefreshTokenRequest,
  ): Promise<AccessToken> {
    return this.service.refreshAccessToken(body.refreshToken);
  }

  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: "Revoke one of the user's refresh tokens" })
  @ApiNoContentResponse()
  revokeRefreshToken(
    @CurrentUserId() userId: string,
    @Body({ schema: refreshTokenRequestSchema }) body: RefreshTokenRequest,
  ): Promise<void> {
    return this.service.revokeRefreshToken(userId, body.refreshToken);
  }

  @Post('email/request')
  @RateLimit('signup')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: "Send a sign-in code in the user's locale" })
  @ApiNoContentResponse()
  requestEmailCode(
    @CurrentUserId() userId: string,
    @Body({ schema: emailCodeRequestSchema }) body: EmailCodeRequest,
  ): Promise<void> {
    return this.service.requestEmailCode(userId, body.email);
  }

  @Post('email/verify')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Link the address, or merge into the account that already has it' })
  @ApiOkResponse({ standardSchema: tokensSchema })
  verifyEmailCode(
    @CurrentUserId() userId: string,
    @Body({ schema: emailVerifyRequestSchema }) body: EmailVerifyRequest,
  ): Promise<Tokens> {
    return this.service.verifyEmailCode(userId, body.email, body.code);
  }
}
