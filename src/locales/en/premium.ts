export const premium = {
  title: 'Premium',
  headline: 'A coach in your quiver',
  freeFeatures:
    'Scoring, the Garage, drills, the timer and duels are always free.',
  benefits: {
    form: {
      title: 'Form analysis',
      detail: 'Film a shot and see your form scored.',
    },
    coach: {
      title: 'AI coach',
      detail: 'Your next priority, and help with nerves and target panic.',
    },
    plans: {
      title: 'Training plans',
      detail: 'Sessions that build up to your event.',
    },
    arena: {
      title: 'Arena',
      detail: 'Matches against AI archers at your level.',
    },
  },
  plan: 'Plan',
  prices: { month: '{{price}} a month', year: '{{price}} a year' },
  renewalTerms: 'Renews until you cancel it in your app store.',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  waitingForStore: 'Waiting for the store…',
  storeError: 'The store says: {{message}}',
  nothingToRestore: 'The store has no active subscription to restore.',
  activeUntil: 'Active until {{date}}',
  endedOn: 'Ended on {{date}}. Your reports are still yours to read.',
  notSubscribed: 'Form analysis, AI coach, plans and Arena',
};

export const premiumErrors = {
  premium_required: 'This needs Premium. You can subscribe from your Profile.',
  purchases_unavailable:
    'Premium cannot be bought in this version of Nockline.',
  invalid_receipt:
    'The store could not confirm that purchase. Try restoring it.',
  purchase_in_use: 'This subscription belongs to another Nockline account.',
};
