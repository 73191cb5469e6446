import "@rollaway/mobile/theme/global.css";
import { createRoot } from "@rollaway/mobile/app/createRoot";
import { SingleTab } from "@rollaway/mobile/app/SingleTab";
import { createBrowserServices } from "@rollaway/mobile/services/browserServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { DemoLogins } from "./DemoLogins";

const services = createBrowserServices(`http://${location.hostname}:${Constants.expoConfig?.extra?.apiPort}`);

registerRootComponent(createRoot(services, { signInExtras: <DemoLogins />, frame: SingleTab }));
