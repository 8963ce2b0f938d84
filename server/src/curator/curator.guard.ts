import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError, UserNotFoundError } from '../errors/api-error.js';
import { findCuratorFlag } from './curators.repository.js';

/** Reads the flag on every request, so that a revocation applies to tokens already issued. */
@Injectable()
export class CuratorGuard implements CanActivate {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { userId } = context.switchToHttp().getRequest<FastifyRequest>();
    const isCurator = userId ? await findCuratorFlag(this.database, userId) : undefined;
    if (isCurator === undefined) throw new UserNotFoundError();
    if (!isCurator) throw new ApiError('forbidden', 'This route requires the curator flag.');
    return true;
  }
}
