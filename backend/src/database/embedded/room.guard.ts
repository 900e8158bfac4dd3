import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { MAX_FILE_BYTES } from '@sternlight/domain';
import type { Request } from 'express';
import { freeBytes, RESERVE } from '../../core/disk.ts';
import { ApiError } from '../../core/errors.ts';
import { InjectSettings, type Settings } from '../../core/settings.ts';

/** Signing in goes on the longest, so that people can still read. */
function roomNeeded(request: Request): number {
  if (request.path.startsWith('/auth/')) return RESERVE.smallWrites;
  if (!request.is('multipart')) return RESERVE.largeWrites;
  const announced = Number(request.headers['content-length'] ?? Infinity);
  return RESERVE.largeWrites + Math.min(announced, MAX_FILE_BYTES);
}

/** Refuses writes before the last of the disk goes, and takes them again once there is room. */
@Injectable()
export class RoomGuard implements CanActivate {
  constructor(@InjectSettings() private readonly settings: Settings) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<Request>();
    if (request.method === 'GET' || request.method === 'HEAD') return true;
    if ((await freeBytes(this.settings.DATA_DIR)) >= roomNeeded(request)) return true;
    throw new ApiError('storage_full');
  }
}
