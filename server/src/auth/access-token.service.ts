import { Inject, Injectable } from '@nestjs/common';
import { createSigner, createVerifier } from 'fast-jwt';
import { SETTINGS, type Settings } from '../settings/settings.js';

interface Claims {
  /** The user id. */
  sub: string;
}

@Injectable()
export class AccessTokenService {
  private readonly signClaims: (claims: Claims) => string;
  private readonly verifyClaims: (token: string) => Claims;

  constructor(@Inject(SETTINGS) { JWT_SECRET: key }: Pick<Settings, 'JWT_SECRET'>) {
    this.signClaims = createSigner({ key, algorithm: 'HS256', expiresIn: '15m' });
    this.verifyClaims = createVerifier({ key, algorithms: ['HS256'] });
  }

  signToken(userId: string): string {
    return this.signClaims({ sub: userId });
  }

  /** Returns the user id, or undefined for a malformed, forged or expired token. */
  verifyToken(token: string): string | undefined {
    try {
      return this.verifyClaims(token).sub;
    } catch {
      return undefined;
    }
  }
}
