import { registerRootComponent } from "expo";
import { createElement } from "react";
import { AppRegistry } from "react-native";

import { createPhoneServices } from "@/adapters/createPhoneServices";
import { parseReleaseApiUrl } from "@/adapters/releaseApiUrl";
import { createStores, loadStores } from "@/stores/createStores";

import { App } from "./App";
import { AutofillApp } from "./AutofillApp";

const services = createPhoneServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL));
const stores = createStores(services);
void loadStores(stores).then(services.files.deleteTemporaryFiles);

registerRootComponent(() => createElement(App, { services, stores }));
AppRegistry.registerComponent(
  "autofill",
  () =>
    ({ requestId }: { requestId: string }) =>
      createElement(AutofillApp, { services, stores, requestId }),
);
