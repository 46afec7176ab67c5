import {
  type Billing,
  BillingError,
  type BillingFailure,
  type BillingResult,
} from '@/services/billing';

interface FakeBilling extends Billing {
  /** What a purchase or a restore resolves or rejects with. */
  outcome: BillingResult | BillingFailure;
  isPurchased: boolean;
}

export function createFakeBilling(): FakeBilling {
  const sendRequest = () => {
    const { outcome } = billing;
    return outcome === 'unlocked' || outcome === 'cancelled'
      ? Promise.resolve(outcome)
      : Promise.reject(new BillingError(outcome));
  };
  const billing: FakeBilling = {
    outcome: 'unlocked',
    isPurchased: false,
    getStatus: () => Promise.resolve(billing.isPurchased ? 'unlocked' : 'cancelled'),
    purchase: sendRequest,
    restore: sendRequest,
  };
  return billing;
}
