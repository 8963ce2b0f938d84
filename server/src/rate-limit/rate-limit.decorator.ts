import { Reflector } from '@nestjs/core';

/**
 * Every route counts toward `REQUEST_LIMIT_PER_MINUTE`, unless it is `@RateLimit('exempt')`.
 * A `@RateLimit('signup')` route also has its own `SIGNUP_LIMIT_PER_HOUR` per IP address.
 */
export const RateLimit = Reflector.createDecorator<'exempt' | 'signup'>();
