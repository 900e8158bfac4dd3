import { createHmac, randomBytes } from 'node:crypto';
import type { DataSource } from 'typeorm';
import { ServerSecretEntity } from '../database/entities/server.ts';

const NAME = 'signing';

/** The secret behind tokens and stored codes. It lives in the database, so every process shares it. */
export class SigningSecret {
  constructor(private readonly value: string) {}

  static async load(database: DataSource): Promise<SigningSecret> {
    const secrets = database.getRepository(ServerSecretEntity);
    const fresh = { name: NAME, value: randomBytes(32).toString('base64url') };
    await secrets.createQueryBuilder().insert().values(fresh).orIgnore().execute();
    return new SigningSecret((await secrets.findOneByOrFail({ name: NAME })).value);
  }

  /** A keyed hash of `text`. One made for one purpose is worthless for another. */
  digest(purpose: string, text = ''): string {
    return createHmac('sha256', this.value).update(`${purpose}\n${text}`).digest('base64url');
  }
}
