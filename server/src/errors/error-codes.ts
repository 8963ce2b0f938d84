/** Every `code` of an error response, with its HTTP status. Clients translate the code. */
export const ERROR_STATUS_CODES = {
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  validationFailed: 422,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,

  // E-mail sign-in
  accountAlreadyLinked: 409,
  codeInvalid: 422,
  codeExpired: 422,
  codeCooldown: 429,
  codeDailyLimit: 429,
  mailUnavailable: 503,

  // Votes
  optionInvalid: 422,

  // Curator routes
  staleVersion: 409,
  dilemmaHasVotes: 409,
  titleHasVotes: 409,
  optionsLocked: 409,
  posterInvalid: 422,
  posterTooLarge: 413,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;
