const LABELS_BY_OUTCOME = {
  succeed: 'Succeed',
  cancel: 'Cancel purchases',
  fail: 'Fail',
  lapse: 'Lapse',
};

export function createBillingCommandGroup({ billing, actions }) {
  function applyOutcome(outcome) {
    billing.setOutcome(outcome);
    actions.refreshEntitlement();
  }

  return {
    title: 'Billing',
    commands: Object.entries(LABELS_BY_OUTCOME).map(([outcome, label]) => ({
      label,
      run: () => applyOutcome(outcome),
    })),
  };
}
