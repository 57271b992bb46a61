import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const SERVICE_NAME = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/**
 * ML Kit, which scans QR codes for expo-camera, uploads usage metrics through Google's Data Transport library
 * and has no setting against it. That library finds its upload backend through this service, and drops each
 * event when there is none.
 */
const withoutGoogleTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = application.service?.filter(({ $ }) => $["android:name"] !== SERVICE_NAME) ?? [];
    const removedService = { $: { "android:name": SERVICE_NAME, "tools:node": "remove" as const } };
    application.service = [...otherServices, removedService];
    return mod;
  });

export default withoutGoogleTelemetry;
