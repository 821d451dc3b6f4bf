/** `code` of a request that received no response from the server. */
export const UNREACHABLE_CODE = 'unreachable';

export class ApiError extends Error {
  /**
   * @param code The server's stable error code, or `UNREACHABLE_CODE`.
   * @param retryAfterS The Retry-After header of a refusal by a rate limit or a lockout.
   */
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly retryAfterS?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Returns the body of a successful response. Throws `ApiError` for every failure. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw cause instanceof ApiError ? cause : new ApiError(UNREACHABLE_CODE, String(cause));
  });
  if (response.ok) return data as Data;

  // A body without `code` comes from a proxy or a captive portal, not from the server.
  const body = error as { code?: string; message?: string } | undefined;
  throw new ApiError(
    body?.code ?? UNREACHABLE_CODE,
    body?.message ?? `HTTP status ${response.status}`,
    response.status,
    Number(response.headers.get('Retry-After')) || undefined,
  );
}
