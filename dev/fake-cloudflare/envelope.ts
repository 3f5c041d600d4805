import type { ErrorRequestHandler, Request, Response } from 'express';
import { z } from 'zod';

type ErrorBody = { code: number; message: string };

/** Thrown by a route to answer with Cloudflare's error envelope. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: number,
    message: string,
    readonly chainedError?: ErrorBody,
  ) {
    super(message);
  }
}

export function sendResult(
  response: Response,
  result: unknown,
  resultInfo?: object,
): void {
  response.json({
    success: true,
    errors: [],
    messages: [],
    result,
    result_info: resultInfo,
  });
}

export function getQueryText(
  request: Request,
  name: string,
): string | undefined {
  const value = request.query[name];
  return typeof value === 'string' ? value : undefined;
}

/** Parses a request body, and answers HTTP 400 with `errorCode` when it does not match. */
export function parseBody<Body>(
  schema: z.ZodType<Body>,
  body: unknown,
  errorCode: number,
): Body {
  const result = schema.safeParse(body);
  if (!result.success)
    throw new ApiError(400, errorCode, z.prettifyError(result.error));
  return result.data;
}

export type PageSizes = { minimum: number; maximum: number; default: number };

type PageInfo = Record<
  'page' | 'per_page' | 'count' | 'total_count' | 'total_pages',
  number
>;

export function getPage<Item>(
  request: Request,
  items: Item[],
  sizes: PageSizes,
): { pageItems: Item[]; pageInfo: PageInfo } {
  const page = Number(getQueryText(request, 'page') ?? 1);
  const pageSize = Number(getQueryText(request, 'per_page') ?? sizes.default);
  if (!(page >= 1 && pageSize >= sizes.minimum && pageSize <= sizes.maximum)) {
    throw new ApiError(
      400,
      1001,
      `page must be positive and per_page between ${sizes.minimum} and ${sizes.maximum}`,
    );
  }
  const pageItems = items.slice((page - 1) * pageSize, page * pageSize);
  return {
    pageItems,
    pageInfo: {
      page,
      per_page: pageSize,
      count: pageItems.length,
      total_count: items.length,
      total_pages: Math.ceil(items.length / pageSize),
    },
  };
}

export const sendApiError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (!(error instanceof ApiError)) return next(error);
  const { status, code, message, chainedError } = error;
  response.status(status).json({
    success: false,
    errors: [{ code, message, error_chain: chainedError && [chainedError] }],
    messages: [],
    result: null,
  });
};
