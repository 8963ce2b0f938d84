import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { ApiError } from '../errors/api-error.js';
import { SETTINGS, type Settings } from '../settings/settings.js';

/** Leaves time for the error response within the app's 5 s request timeout. */
const DELIVERY_TIMEOUT_MS = 3500;
/** The other fields of an SMTP error, its message included, can quote the recipient. */
const LOGGED_ERROR_FIELDS = ['code', 'command', 'responseCode', 'syscall'];

export interface MailMessage {
  subject: string;
  text: string;
  html: string;
}

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transport;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.transport = createTransport(settings.SMTP_URL, { from: settings.MAIL_FROM });
  }

  async sendMessage(recipient: string, message: MailMessage): Promise<void> {
    try {
      const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
      await this.transport.sendMail({ ...message, to: recipient, signal });
    } catch (error) {
      this.logger.error(`SMTP delivery failed: ${JSON.stringify(error, LOGGED_ERROR_FIELDS)}`);
      throw new ApiError('mailUnavailable', 'The SMTP server did not accept the message.');
    }
  }
}
