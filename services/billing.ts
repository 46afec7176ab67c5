export type BillingResult = 'unlocked' | 'cancelled';
export type BillingFailure = 'unavailable' | 'network';

export class BillingError extends Error {
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure) {
    super(`The billing request failed, reason: ${reason}`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

/** The app stores' own billing. Each call rejects with a `BillingError` when it fails. */
export interface Billing {
  getStatus: () => Promise<BillingResult>;
  purchase: () => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
}

function rejectAsUnavailable(): Promise<BillingResult> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The app has no billing library. `docs/releasing.md` says how to connect the stores. */
export const deviceBilling: Billing = {
  getStatus: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
