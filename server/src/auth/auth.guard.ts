import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../errors/api-error.js';
import { AccessTokenService } from './access-token.service.js';
import { IS_PUBLIC } from './public.decorator.js';

const BEARER_HEADER = /^Bearer +(\S+)$/i;

/**
 * Closes every route that is not `@Public()`. It runs no query: each handler learns from its own
 * statement whether the user still exists.
 */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly accessTokenService: AccessTokenService,
  ) {}

  canActivate(context: ExecutionContext): boolean {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
    // Set on public routes too, so that users behind one IP address have separate rate limits.
    request.userId = token && this.accessTokenService.verifyToken(token);
    if (request.userId) return true;

    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean | undefined>(IS_PUBLIC, targets)) return true;
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired.');
  }
}
