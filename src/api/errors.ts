import { AxiosError } from 'axios';
import { t } from 'i18next';

import type { ErrorResponse } from './schema';

type ApiErrorKind = 'offline' | 'timeout' | 'response';

/** A failed request. `message` and `fieldErrors` are written for the user. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: string;
  readonly fieldErrors: Record<string, string>;

  constructor(kind: ApiErrorKind, status?: number, body?: Partial<ErrorResponse>) {
    super(body?.message ?? t(`errors.${kind}.message`));
    this.kind = kind;
    this.status = status;
    this.code = body?.code;
    this.fieldErrors = body?.fieldErrors ?? {};
  }
}

export function convertAxiosError(error: AxiosError<Partial<ErrorResponse>>): ApiError {
  if (error.response) {
    return new ApiError('response', error.response.status, error.response.data);
  }
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return new ApiError(isTimeout ? 'timeout' : 'offline');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : t('errors.response.message');
}

export function getFieldErrors(error: unknown): Record<string, string> {
  return error instanceof ApiError ? error.fieldErrors : {};
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code ?? '');
}

export function isNotFoundError(error: Error | null): boolean {
  return hasErrorCode(error, 'not_found');
}
