import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';

@Injectable()
export class AccessTokenService {
  constructor(private readonly jwtService: JwtService) {}

  signToken(userId: string): string {
    return this.jwtService.sign({ sub: userId }, { algorithm: 'HS256', expiresIn: '15m' });
  }

  /** Returns the user id, or undefined for a malformed, forged or expired token. */
  verifyToken(token: string): string | undefined {
    try {
      return this.jwtService.verify<{ sub: string }>(token, { algorithms: ['HS256'] }).sub;
    } catch {
      return undefined;
    }
  }
}
