module.exports = api => {
  // webpack needs ES modules left as they are; Metro and Jest need them turned into CommonJS.
  const forWeb = api.caller(caller => caller?.name === 'babel-loader');
  return {
    sourceType: forWeb ? 'unambiguous' : 'module',
    presets: [
      [
        'module:@react-native/babel-preset',
        forWeb ? {disableImportExportTransform: true} : {},
      ],
      'nativewind/babel',
    ],
    plugins: ['@babel/plugin-transform-export-namespace-from'],
  };
};
