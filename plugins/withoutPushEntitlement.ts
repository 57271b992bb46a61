import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/**
 * Reminders are local, but expo-notifications always adds the push entitlement.
 * Mods run in reverse order, so this plugin must be listed before that one.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

export default withoutPushEntitlement;
