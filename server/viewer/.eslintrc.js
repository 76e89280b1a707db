module.exports = {env: {browser: true}, globals: {L: 'readonly'}};
