import "@rollaway/mobile/theme/global.css";
import { createRoot } from "@rollaway/mobile/app/createRoot";
import { createPhoneServices } from "@rollaway/mobile/services/phoneServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { DemoLogins } from "./DemoLogins";

// The API runs on the machine that served this bundle, one port below.
const [host, port] = Constants.expoConfig?.hostUri?.split(":") ?? [];
const services = createPhoneServices(`http://${host}:${Number(port) - 1}`);

registerRootComponent(createRoot(services, { signInExtras: <DemoLogins /> }));
