/** Stops a store build that would fall back to the development address, and so could reach no server. */
module.exports = function requireHttpsApiUrl(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.EAS_BUILD_PROFILE === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a production build, received ${apiUrl}`);
  }
  return config;
};
