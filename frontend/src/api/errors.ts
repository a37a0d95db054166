import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './generated';

export const OFFLINE_MESSAGE = "You're offline";
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

function getErrorBody(error: unknown): Partial<ErrorResponse> | undefined {
  return isAxiosError<ErrorResponse>(error) ? error.response?.data : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

/** True when a request received no response: no network, an unreachable server or a timeout. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Returns the text to show a user for a failed action. */
export function describeError(error: unknown): string {
  if (isConnectionError(error)) return OFFLINE_MESSAGE;
  if (getErrorCode(error) === 'invalid_request') return "Something you entered isn't valid. Check it and try again.";
  return getErrorBody(error)?.message ?? UNEXPECTED_ERROR_MESSAGE;
}
