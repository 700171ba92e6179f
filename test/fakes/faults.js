/** Every database and file call of the fakes passes through `faults.step`, where it can be failed. */
export const faults = {
  steps: [],
  decide: null,

  reset() {
    this.steps = [];
    this.decide = null;
  },

  step(name) {
    this.steps.push(name);
    if (this.decide?.(name, this.steps.length)) throw new Error(`Injected failure at ${name}`);
  },

  /** `decide(name, number)` says whether a step fails. Steps are numbered from this call on. */
  failWhen(decide) {
    this.steps = [];
    this.decide = decide;
  },
};
