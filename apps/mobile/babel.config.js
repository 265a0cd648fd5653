module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod and htmlparser2 use `export * as`. The worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
