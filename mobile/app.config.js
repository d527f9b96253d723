/** Adds what differs between deployments to app.json. */
module.exports = ({ config }) => {
  if (!/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL)) {
    throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, such as https://example.com");
  }

  const passkeyDomain = process.env.PASSKEY_RP_ID;
  const associatedDomains = passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined;
  return { ...config, ios: { ...config.ios, associatedDomains } };
};
