import type { Locale } from '../users/users.rules.js';
import { CODE_LIFETIME_MINUTES } from './email-codes.rules.js';
import type { MailMessage } from './mail.service.js';

const TRANSLATIONS = {
  en: {
    appName: 'Understudy',
    subject: 'is your Understudy sign-in code',
    heading: 'Your sign-in code',
    instruction: `Enter it in the app to keep your answers on any phone. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    footer: 'Didn’t ask for a code? You can ignore this message: nobody can sign in without it.',
  },
  ru: {
    appName: 'Дублёр',
    subject: '— ваш код для входа в «Дублёр»',
    heading: 'Ваш код для входа',
    instruction: `Введите его в приложении, и ваши ответы будут с вами на любом телефоне. Код одноразовый и действует ${CODE_LIFETIME_MINUTES} минут.`,
    footer: 'Не запрашивали код? Просто удалите это письмо: без кода войти никто не сможет.',
  },
} satisfies Record<Locale, object>;

/** The message contains no user input, so nothing needs escaping. */
export function renderCodeMessage(code: string, locale: Locale): MailMessage {
  const { appName, subject, heading, instruction, footer } = TRANSLATIONS[locale];
  return {
    subject: `${code} ${subject}`,
    text: `${heading}: ${code}\n\n${instruction}\n\n${footer}\n\n${appName}\n`,
    // Tables and inline styles are what mail clients render consistently.
    html: `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${heading}</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#f7f2e9;color:#1c1915;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
      <tr>
        <td style="padding-bottom:16px;font:bold 24px Georgia,serif;color:#8f5700">${appName}</td>
      </tr>
      <tr>
        <td style="padding:28px 24px;background:#fffdf9;border-radius:16px">
          <h1 style="margin:0;font:bold 22px Georgia,serif">${heading}</h1>
          <p style="margin:20px 0;padding:16px 0;background:#f7f2e9;border-radius:12px;text-align:center;font:bold 34px Menlo,Consolas,monospace;letter-spacing:6px">${code}</p>
          <p style="margin:0">${instruction}</p>
        </td>
      </tr>
      <tr>
        <td style="padding-top:16px;font-size:14px;color:#655d51">${footer}</td>
      </tr>
    </table>
  </body>
</html>
`,
  };
}
