import axios, { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

import { getYear } from '@/domain/model/dates';
import { type NamedDate, namedDateSchema } from '@/domain/model/records';
import type { State } from '@/domain/model/terms';

const TIMEOUT_MILLISECONDS = 10_000;
const MAX_HOLIDAY_COUNT = 50;

export type HolidayFailure = 'unavailable' | 'offline' | 'timeout' | 'refused' | 'malformed';

export class HolidaySourceError extends Error {
  readonly reason: HolidayFailure;

  constructor(reason: HolidayFailure) {
    super(`The holiday request failed, reason: ${reason}`);
    this.name = 'HolidaySourceError';
    this.reason = reason;
  }
}

export interface HolidaySource {
  /** Rejects with a `HolidaySourceError`. */
  fetch: (state: State, year: number) => Promise<NamedDate[]>;
}

interface HttpOptions {
  baseUrl: string | undefined;
  isOffline: () => Promise<boolean>;
  timeoutMilliseconds?: number;
}

/** No state has a year without holidays, so an empty list is a fault of the server. */
const replySchema = z.array(namedDateSchema).min(1).max(MAX_HOLIDAY_COUNT);

function isTimeout(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT)
  );
}

/** The request carries the state and the year, and nothing about the user. */
export function createHttpHolidaySource({
  baseUrl,
  isOffline,
  timeoutMilliseconds = TIMEOUT_MILLISECONDS,
}: HttpOptions): HolidaySource {
  return {
    async fetch(state, year) {
      if (await isOffline()) throw new HolidaySourceError('offline');
      if (!baseUrl) throw new HolidaySourceError('unavailable');
      const response = await axios
        .get<unknown>('/holidays', {
          baseURL: baseUrl,
          params: { state, year },
          timeout: timeoutMilliseconds,
        })
        .catch((error: unknown) => {
          throw new HolidaySourceError(isTimeout(error) ? 'timeout' : 'refused');
        });
      const reply = replySchema.safeParse(response.data);
      if (!reply.success || reply.data.some(({ date }) => getYear(date) !== year))
        throw new HolidaySourceError('malformed');
      return reply.data;
    },
  };
}
