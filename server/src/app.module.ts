import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { AuthGuard } from './auth/auth.guard.js';
import { AuthModule } from './auth/auth.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { CuratorModule } from './curator/curator.module.js';
import { DatabaseModule } from './database/database.module.js';
import { ApiExceptionFilter } from './errors/api-exception.filter.js';
import { HealthController } from './health/health.controller.js';
import { PostersModule } from './posters/posters.module.js';
import { RateLimitGuard } from './rate-limit/rate-limit.guard.js';
import { RecommendationsModule } from './recommendations/recommendations.module.js';
import { SETTINGS, type Settings } from './settings/settings.js';
import { StatsModule } from './stats/stats.module.js';
import { UsersModule } from './users/users.module.js';
import { ValidationPipe } from './validation/validation.pipe.js';
import { VotesModule } from './votes/votes.module.js';

@Module({
  imports: [
    DatabaseModule,
    AuthModule,
    UsersModule,
    VotesModule,
    StatsModule,
    RecommendationsModule,
    CatalogModule,
    PostersModule,
    CuratorModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
    // Guards run in this order; the rate limit needs the user id.
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
})
export class AppModule {
  /** `getSettings` is not called in Nest's preview mode, which generates the OpenAPI document. */
  static forRoot(getSettings: () => Settings): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: SETTINGS, useFactory: getSettings }],
      exports: [SETTINGS],
    };
  }
}
