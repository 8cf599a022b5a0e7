/** Records each call as `{ method, state }`. `start` resolves `startOutcome`. */
export function createFakeLiveActivity() {
  const fake = {
    calls: [],
    startOutcome: "started",
    async start(state) {
      fake.calls.push({ method: "start", state });
      return fake.startOutcome;
    },
    async update(state) {
      fake.calls.push({ method: "update", state });
    },
    async end() {
      fake.calls.push({ method: "end" });
    },
  };
  return fake;
}
