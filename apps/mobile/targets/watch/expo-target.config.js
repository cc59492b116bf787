const { bandColors, darkColors } = require('../../src/ui/colors.ts');

const { brand, onBrand, brandTint, secondaryText, heartRate, hrv } = darkColors;

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'AlphaGalWatch',
  displayName: 'Alpha-Gal',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '11.0',
  icon: '../../assets/icon.png',
  frameworks: [
    'Charts',
    'CoreLocation',
    'HealthKit',
    'NaturalLanguage',
    'UserNotifications',
    'WatchConnectivity',
  ],
  entitlements: { 'com.apple.developer.healthkit': true },
  // watchOS has only a dark appearance. Views/Palette.swift reads these by name.
  colors: {
    $accent: brand,
    brand,
    onBrand,
    brandTint,
    secondaryText,
    heartRate,
    hrv,
    emergency: bandColors.emergency.background,
  },
};
