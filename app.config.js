module.exports = { name: 'Sinew', slug: 'sinew', orientation: 'portrait', userInterfaceStyle: 'dark' };
