const expo = require(require('expo/metro-config').unstable_transformerPath);

const outputs = new Map();

/** When ios and android are exported together, a module that never asks which it is on is transformed once. */
exports.transform = (config, root, file, source, options) => {
  const transform = () => expo.transform(config, root, file, source, options);
  const { platform, ...others } = options;
  if (options.dev || options.type !== 'module' || platform === 'web' || /Platform|EXPO_OS/.test(source)) {
    return transform();
  }
  const key = [file, JSON.stringify(others), source].join();
  if (!outputs.has(key)) outputs.set(key, transform());
  return outputs.get(key);
};

exports.getCacheKey = expo.getCacheKey;
