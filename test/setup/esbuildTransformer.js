const { transformSync } = require("esbuild");

/** Converts ES modules and JSX, many times faster than Babel. It applies none of Expo's plugins. */
module.exports = {
  process: (sourceText, sourcePath) =>
    transformSync(sourceText, {
      sourcefile: sourcePath,
      loader: sourcePath.endsWith(".js") ? "jsx" : "default",
      format: "cjs",
      jsx: "automatic",
    }),
};
