import { applyDecorators, HttpCode } from '@nestjs/common';
import { ApiOperation, ApiResponse } from '@nestjs/swagger';
import type * as z from 'zod';

/** Sets the status with which a route succeeds, and describes the route and its reply in OpenAPI. */
export const Answers = (status: number, summary: string, reply?: z.ZodType) =>
  applyDecorators(
    HttpCode(status),
    ApiOperation({ summary }),
    ApiResponse({ status, standardSchema: reply }),
  );
