import { Module } from '@nestjs/common';
import { EmailCodesModule } from '../email-codes/email-codes.module.js';
import { VotesModule } from '../votes/votes.module.js';
import { UsersController } from './users.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [EmailCodesModule, VotesModule],
  controllers: [UsersController],
  providers: [UsersService, UsersRepository],
  exports: [UsersService, UsersRepository],
})
export class UsersModule {}
