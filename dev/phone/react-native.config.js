module.exports = require('../../mobile/react-native.config');
