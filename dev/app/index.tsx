import "@rollaway/mobile/theme/global.css";
import { createRoot } from "@rollaway/mobile/app/createRoot";
import { createPhoneServices } from "@rollaway/mobile/services/phoneServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { DemoLogins } from "./DemoLogins";

// The API runs on the machine that served this bundle.
const host = Constants.expoConfig?.hostUri?.split(":")[0];
const services = createPhoneServices(`http://${host}:${Constants.expoConfig?.extra?.apiPort}`);

registerRootComponent(createRoot(services, { signInExtras: <DemoLogins /> }));
