const resolveReactNative = require('react-native/jest/resolver');

const NODE_BUILD_PATTERN = /^(firebase|@firebase|@grpc)(\/|$)/;

/** Resolves Firebase to its Node build, because the phone build needs a real XMLHttpRequest. */
module.exports = function resolveModule(request, options) {
  const conditions = NODE_BUILD_PATTERN.test(request)
    ? ['node', 'require', 'default']
    : options.conditions;
  return resolveReactNative(request, { ...options, conditions });
};
