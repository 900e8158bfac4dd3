import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { SignedRequest } from '../core/caller.ts';
import { ApiError } from '../core/errors.ts';
import { SIGNED_IN_LIMIT } from './limits.ts';

/** Counts each member's requests. It does so in memory, or every pull would cost a commit. */
@Injectable()
export class PaceInterceptor implements NestInterceptor {
  private readonly hits = new Map<string, number>();
  private resetsAt = 0;

  intercept(context: ExecutionContext, next: CallHandler) {
    const { caller } = context.switchToHttp().getRequest<SignedRequest>();
    if (caller) this.spend(caller.memberId);
    return next.handle();
  }

  private spend(memberId: string): void {
    const now = performance.now();
    if (now >= this.resetsAt) {
      this.hits.clear();
      this.resetsAt = now + SIGNED_IN_LIMIT.ttl;
    }
    const hits = (this.hits.get(memberId) ?? 0) + 1;
    this.hits.set(memberId, hits);
    if (hits > SIGNED_IN_LIMIT.limit) {
      const retryAfterSeconds = Math.ceil((this.resetsAt - now) / 1000);
      throw new ApiError('rate_limited', { retryAfterSeconds });
    }
  }
}
