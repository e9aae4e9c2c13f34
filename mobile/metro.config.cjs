const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
const logicalSides = require.resolve('./styles/logicalSides.web.js');

config.resolver.resolveRequest = (context, name, platform) => {
  // Paper mirrors by `left` and `right`, as phones do. On the web they must be read as start and end.
  if (name === './preprocess' && /react-native-web.*StyleSheet.index/.test(context.originModulePath)) {
    return { type: 'sourceFile', filePath: logicalSides };
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
