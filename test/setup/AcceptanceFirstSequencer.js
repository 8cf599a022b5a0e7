const path = require("node:path");

const { default: DefaultSequencer } = require("@jest/test-sequencer");

const isAcceptanceSuite = (test) => path.basename(path.dirname(test.path)) === "acceptance";

/**
 * Starts the acceptance suite of each platform first. With an empty cache, each worker then
 * transforms the modules of a different platform, instead of repeating another worker's work.
 */
module.exports = class AcceptanceFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((left, right) => isAcceptanceSuite(right) - isAcceptanceSuite(left));
  }
};
