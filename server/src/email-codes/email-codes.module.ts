import { Module } from '@nestjs/common';
import { EmailCodesRepository } from './email-codes.repository.js';
import { EmailCodesService } from './email-codes.service.js';
import { MailService } from './mail.service.js';

@Module({
  providers: [EmailCodesService, EmailCodesRepository, MailService],
  exports: [EmailCodesService],
})
export class EmailCodesModule {}
