import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { LimitsService } from '../../limits/limits.service.ts';
import { limitOn } from '../../limits/limits.ts';

/** Keyboards differ in how they compose an accented letter. */
const normalised = (password: string) => password.normalize('NFKC');

@Injectable()
export class PasswordsService {
  /** Checked where there is no password, so that the time taken tells nothing. */
  private readonly decoy = hash(randomUUID());

  constructor(private readonly limits: LimitsService) {}

  /** Argon2id with 19 MiB and two passes, the library's defaults. */
  hash(password: string): Promise<string> {
    return hash(normalised(password));
  }

  matches(
    { email, passwordHash }: { email: string; passwordHash?: string | null },
    password: string,
    ip: string,
  ): Promise<boolean> {
    return this.limits.guess(limitOn.wrongPasswords(email, ip), async () =>
      verify(passwordHash ?? (await this.decoy), normalised(password)),
    );
  }
}
