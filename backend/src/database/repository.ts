import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';

/** The base of a module's repositories. */
@Injectable()
export class Repository {
  constructor(protected readonly manager: EntityManager) {}

  /**
   * The same repository inside a transaction. Use nothing else there: the embedded database has
   * one connection, so a query from outside would wait for the transaction for ever.
   */
  within(transaction: EntityManager): this {
    return new (this.constructor as new (manager: EntityManager) => this)(transaction);
  }
}
