import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** Subject of a valid access token, set by `AuthGuard`. The user may have been deleted since. */
    userId?: string;
  }
}

/** The id of the authenticated user, on any route that is not `@Public()`. */
export const CurrentUserId = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<FastifyRequest>().userId,
);
