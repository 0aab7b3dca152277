const resolveReanimatedModule = require('react-native-reanimated/jest/resolver');

/** Resolves the bottom sheet to its source, as Metro does; its CommonJS build fails to load in Jest. */
module.exports = function resolveModule(request, options) {
  const specifier =
    request === '@gorhom/bottom-sheet' ? '@gorhom/bottom-sheet/src/index.ts' : request;
  return resolveReanimatedModule(specifier, options);
};
