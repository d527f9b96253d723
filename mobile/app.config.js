const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement, and the app's notifications are local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Adds what differs between deployments to app.json. */
module.exports = ({ config }) => {
  if (!/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL)) {
    throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, such as https://example.com");
  }

  const passkeyDomain = process.env.PASSKEY_DOMAIN;
  const associatedDomains = passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined;
  return withoutPushEntitlement({ ...config, ios: { ...config.ios, associatedDomains } });
};
