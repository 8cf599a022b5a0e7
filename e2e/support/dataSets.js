import { createSampleData } from "../../dev/sampleData";
import { serializeBackup } from "../../src/domain/backup/serializeBackup";
import { multiplyAmount } from "../../src/domain/money";
import { withLines } from "../../src/domain/runEdits";
import { NOW } from "./test";

// Brings a period's earnings to about 10,000,000.
const AMOUNT_FACTOR = 4000;
const NAME_PADDING = " växellådshus med förstärkta infästningsöron och gängning";

const scaleAmount = (amount) => multiplyAmount(amount, AMOUNT_FACTOR);
const lengthenName = (name) => (name + NAME_PADDING).slice(0, 60).trim();

const toStressLine = (line) => ({
  ...line,
  jobNameSnapshot: lengthenName(line.jobNameSnapshot),
  valuePerRoundSnapshot: scaleAmount(line.valuePerRoundSnapshot),
});

const createSampleBackup = () => serializeBackup(createSampleData(NOW), NOW);

/** The sample data in kronor, with 60-character names and very large amounts. */
function createStressBackup() {
  const { settings, jobs, runs, payComponents, disruptions } = createSampleData(NOW);
  const data = {
    settings: {
      ...settings,
      currency: "kr",
      targetHourlyWage: scaleAmount(settings.targetHourlyWage),
    },
    jobs: jobs.map((job) => ({
      ...job,
      name: lengthenName(job.name),
      valuePerRound: scaleAmount(job.valuePerRound),
    })),
    runs: runs.map((run) => withLines(run, run.lines.map(toStressLine))),
    payComponents: payComponents.map((component) => ({
      ...component,
      name: lengthenName(component.name),
      amount: scaleAmount(component.amount),
    })),
    disruptions: disruptions.map((entry) => ({
      ...entry,
      amount: scaleAmount(entry.amount),
      hourlyRate: scaleAmount(entry.hourlyRate),
    })),
    closedPeriods: [],
  };
  return serializeBackup(data, NOW);
}

/** `restore.setup.js` restores each backup once, and saves the browser's storage as `storageState`. */
export const DATA_SETS = {
  sample: { createBackupText: createSampleBackup, storageState: "test-results/sample.json" },
  stress: { createBackupText: createStressBackup, storageState: "test-results/stress.json" },
};
