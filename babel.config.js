// Read by Jest. Metro applies the same preset to the Expo projects by default.
module.exports = { presets: ['babel-preset-expo'] };
