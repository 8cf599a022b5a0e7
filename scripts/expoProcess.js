const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const PROJECT_ROOT = path.resolve(__dirname, "..");
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `expo/bin/<binaryName>` with networking and telemetry disabled, and returns its stdout. */
function runExpoBinary(binaryName, args, cwd) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${binaryName}`), ...args], {
    cwd,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: "pipe",
  });
}

/** Creates a directory that is deleted when the process exits. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "piecewise-"));
  process.on("exit", () => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

module.exports = { PROJECT_ROOT, createTemporaryDirectory, runExpoBinary };
