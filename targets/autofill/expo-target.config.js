/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "credentials-provider",
  name: "AutofillExtension",
  displayName: config.name,
  bundleIdentifier: ".autofill",
  deploymentTarget: config.ios.deploymentTarget,
  frameworks: ["AuthenticationServices"],
  entitlements: { ...config.ios.entitlements },
});
