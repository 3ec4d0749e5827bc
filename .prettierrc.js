module.exports = {
    tabWidth: 4,
    printWidth: 120,
    singleQuote: true,
    trailingComma: 'all',
    bracketSpacing: false,
    bracketSameLine: true,
    arrowParens: 'avoid',
    overrides: [{files: '*.json', options: {tabWidth: 2}}],
};
