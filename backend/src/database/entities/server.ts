import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('server_secrets')
export class ServerSecretEntity {
  @PrimaryColumn('text') name!: string;
  @Column('text') value!: string;
}

/** How often something was tried in the present window of its rate limit. */
@Entity('rate_counters')
export class RateCounterEntity {
  @PrimaryColumn('text') key!: string;
  @Column('integer') hits!: number;
  @Column('timestamptz') resetsAt!: Date;
}
