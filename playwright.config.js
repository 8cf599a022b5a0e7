const { defineConfig } = require("@playwright/test");
const which = require("which");

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const onPath = CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  if (executablePath) return executablePath;
  throw new Error(`None of ${CHROMIUM_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is not set`);
}

module.exports = defineConfig({
  fullyParallel: true,
  // The tests mostly wait for animations, so two cores can carry this many.
  workers: 4,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 15_000,
    locale: "en-US",
    timezoneId: "Europe/Stockholm",
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Chromium otherwise loads its address bar popups in a process of their own for every test.
        "--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup",
        "--disable-gpu",
        "--disable-quic",
        "--font-render-hinting=none",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
    },
  },
  projects: [
    { name: "setup", testDir: "e2e", testMatch: "*.setup.js" },
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.js", dependencies: ["setup"] },
    { name: "screenshots", testDir: "e2e", testMatch: "screenshots.js", dependencies: ["setup"] },
    { name: "bench", testDir: "bench", testMatch: "preview.js" },
  ],
  webServer: {
    command: `npx sirv dev/dist --host 127.0.0.1 --port ${PORT} --etag --quiet`,
    port: PORT,
  },
});
