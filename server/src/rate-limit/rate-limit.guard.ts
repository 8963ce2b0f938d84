import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors/api-error.js';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { RateLimit } from './rate-limit.decorator.js';

/** An IPv6 subscriber controls a whole /64 network, so the prefix identifies the client. */
function getClientKey(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

async function consumeQuota(limiter: RateLimiterMemory, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `The limit of ${limiter.points} requests per ${limiter.duration} s is exceeded.`;
    throw new RateLimitError('rateLimited', message, rejection.msBeforeNext);
  }
}

/** Counts in memory, so each server instance applies the limits on its own. */
@Injectable()
export class RateLimitGuard implements CanActivate {
  private readonly requestLimiter: RateLimiterMemory;
  private readonly signupLimiter: RateLimiterMemory;

  constructor(
    private readonly reflector: Reflector,
    @Inject(SETTINGS) { REQUEST_LIMIT_PER_MINUTE, SIGNUP_LIMIT_PER_HOUR }: Settings,
  ) {
    this.requestLimiter = new RateLimiterMemory({ points: REQUEST_LIMIT_PER_MINUTE, duration: 60 });
    this.signupLimiter = new RateLimiterMemory({ points: SIGNUP_LIMIT_PER_HOUR, duration: 3600 });
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const policy = this.reflector.getAllAndOverride(RateLimit, [handler, context.getClass()]);
    const request = context.switchToHttp().getRequest<FastifyRequest>();

    if (policy !== 'exempt') {
      await consumeQuota(this.requestLimiter, request.userId ?? getClientKey(request.ip));
    }
    if (policy === 'signup') {
      await consumeQuota(this.signupLimiter, `${handler.name}:${getClientKey(request.ip)}`);
    }
    return true;
  }
}
