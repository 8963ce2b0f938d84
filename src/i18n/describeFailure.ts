import type { TFunction } from 'i18next';

import type { Failure } from '../domain/failure';
import { errors } from './en/errors';

function isTranslatedCode(code: string): code is keyof typeof errors.codes {
  return code in errors.codes;
}

export function describeErrorCode(t: TFunction, code: string | null): string {
  return code !== null && isTranslatedCode(code) ? t(`errors.codes.${code}`) : t('errors.server');
}

/** Returns the sentence that tells the user what went wrong and what to do next. */
export function describeFailure(t: TFunction, failure: Failure): string {
  return failure.kind === 'server'
    ? describeErrorCode(t, failure.code)
    : t(`errors.${failure.kind}`);
}
