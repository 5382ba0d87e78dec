// In tests, this is all that Expo's preset compiles differently for each platform.
const NAMES_THE_PLATFORM = /\bEXPO_OS\b/;

const compiled = new Map();

/** The preset's `babelJest`, which would otherwise compile every file once for iOS and again for Android. */
exports.createTransformer = ({ babelJest, ...options }) => {
  const babel = require(babelJest).createTransformer(options);
  return {
    ...babel,
    process(source, file, settings) {
      const platform = NAMES_THE_PLATFORM.test(source) && options.caller.platform;
      const key = [platform, file, source].join();
      if (!compiled.has(key)) compiled.set(key, babel.process(source, file, settings));
      return compiled.get(key);
    },
  };
};
