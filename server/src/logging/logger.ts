import type { LoggerService } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { isDatabaseUnavailable, unwrapQueryError } from '../database/database-errors.js';

function getStackFrames(error: Error): string[] {
  const stack = error.stack ?? '';
  const messageEndIndex = stack.indexOf(error.message) + error.message.length;
  return stack.slice(messageEndIndex).match(/(?<=^ +at ).+/gm) ?? [];
}

/** Logs an allowlist of fields, since database errors quote parameters and row values. */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };

  const common = {
    type: cause.constructor.name,
    code: 'code' in cause ? cause.code : undefined,
    stack: getStackFrames(cause),
  };
  if (cause instanceof pg.DatabaseError && !isDatabaseUnavailable(cause)) {
    const { table, column, constraint, routine } = cause;
    return { ...common, table, column, constraint, routine };
  }
  return { ...common, message: cause.message };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs the route pattern, not the URL, headers, body, user or IP address. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const fields = {
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  };
  request.log.info(fields, 'Request completed');
  done();
}

/** Writes the messages of Nest's `Logger` to the same stream as Fastify's. */
export class NestLogger implements LoggerService {
  constructor(private readonly logger: Logger) {}

  /** Nest logs every module and route at start, which is debug detail. */
  log(message: unknown, ...parameters: unknown[]): void {
    this.writeEntry('debug', message, parameters);
  }

  warn(message: unknown, ...parameters: unknown[]): void {
    this.writeEntry('warn', message, parameters);
  }

  error(message: unknown, ...parameters: unknown[]): void {
    this.writeEntry('error', message, parameters);
  }

  private writeEntry(level: Level, message: unknown, parameters: unknown[]): void {
    const context = parameters.at(-1);
    if (typeof message === 'string') this.logger[level]({ context }, message);
    else this.logger[level]({ context, err: message }, 'Operation failed');
  }
}
