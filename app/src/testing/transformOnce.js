const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

/** Large libraries with no Flow in them, which esbuild converts many times faster than Babel. */
const PLAIN_LIBRARIES =
  /node_modules.(@react-navigation|@shopify|react-native-(reanimated|worklets|gesture-handler|screens|svg))[\\/]/;
const NEEDS_BABEL = /EXPO_OS|jest\.mock|codegenNative|@flow/;
const outputs = new Map();

function convert(source, file) {
  const loader = /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx';
  const supported = { 'dynamic-import': false };
  return transformSync(source, {
    loader,
    supported,
    format: 'cjs',
    jsx: 'automatic',
    sourcefile: file,
    sourcemap: true,
  });
}

/** Jest caches per preset, but a preset only inlines `process.env.EXPO_OS`: ios and android share every other file. */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    ...babel,
    process(source, file, settings) {
      if (PLAIN_LIBRARIES.test(file) && !NEEDS_BABEL.test(source)) return convert(source, file);
      const key = [file, settings.instrument, source.includes('EXPO_OS') && options.caller.platform, source].join();
      if (!outputs.has(key)) outputs.set(key, babel.process(source, file, settings));
      return outputs.get(key);
    },
  };
};
