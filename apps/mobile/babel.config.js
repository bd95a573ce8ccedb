// Metro finds this preset by itself. Jest needs it named.
module.exports = { presets: ["babel-preset-expo"] };
