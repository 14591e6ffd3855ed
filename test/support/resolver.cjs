const resolveReactNative = require('react-native/jest/resolver');

const NODE_BUILD_PATTERN = /^(firebase|@firebase|@grpc)(\/|$)/;

/**
 * Firebase runs its Node build, except Firestore: that build uses gRPC, on which the emulator
 * corrupts a stream that has several listeners (firebase/firebase-tools#8654). The browser build
 * uses WebChannel, as on a phone.
 */
function getConditions(request, defaultConditions) {
  if (request === '@firebase/firestore') return ['browser', 'require'];
  return NODE_BUILD_PATTERN.test(request) ? ['node', 'require', 'default'] : defaultConditions;
}

module.exports = function resolveModule(request, options) {
  const conditions = getConditions(request, options.conditions);
  return resolveReactNative(request, { ...options, conditions });
};
