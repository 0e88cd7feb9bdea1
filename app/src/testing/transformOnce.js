const babelJest = require('babel-jest');

const outputs = new Map();

/**
 * Babel for Jest, whose own cache is per preset. A preset changes the output only by inlining `process.env.EXPO_OS`,
 * so ios and android share every other file.
 */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    ...babel,
    process(source, file, settings) {
      const key = [file, settings.instrument, source.includes('EXPO_OS') && options.caller.platform, source].join();
      if (!outputs.has(key)) outputs.set(key, babel.process(source, file, settings));
      return outputs.get(key);
    },
  };
};
