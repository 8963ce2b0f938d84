import type { TFunction } from 'i18next';

import { describeErrorCode } from '../../i18n';
import { curator } from '../../i18n/en/curator';

function isFieldErrorCode(code: string): code is keyof typeof curator.fieldErrors {
  return code in curator.fieldErrors;
}

/** Translates the code in `error.message`. `fieldMessages` holds the messages specific to a field. */
export function describeFieldError(
  t: TFunction,
  error: { message?: string } | undefined,
  fieldMessages: Record<string, string | undefined> = {},
): string | undefined {
  const code = error?.message;
  if (code === undefined) return undefined;
  return (
    fieldMessages[code] ??
    (isFieldErrorCode(code) ? t(`curator.fieldErrors.${code}`) : describeErrorCode(t, code))
  );
}
