import { PURCHASE_OUTCOMES, type FakeBilling } from '../FakeBilling';

const OUTCOME_LABELS = { grant: 'Grant', delay: 'Delay', refuse: 'Refuse' };

export function BillingSection({ billing }: { billing: FakeBilling }) {
  return (
    <section>
      <h2>Store</h2>
      <p>
        {PURCHASE_OUTCOMES.map(outcome => (
          <label key={outcome}>
            <input
              type="radio"
              name="outcome"
              defaultChecked={billing.outcome === outcome}
              onChange={() => {
                billing.outcome = outcome;
              }}
            />{' '}
            {OUTCOME_LABELS[outcome]}{' '}
          </label>
        ))}
      </p>
      <button onClick={() => billing.expireSubscription()}>
        Expire the purchase
      </button>
    </section>
  );
}
