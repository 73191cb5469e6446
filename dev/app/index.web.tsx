import "@rollaway/mobile/theme/global.css";
import { createRoot } from "@rollaway/mobile/app/createRoot";
import { SingleTab } from "@rollaway/mobile/app/SingleTab";
import { createBrowserServices } from "@rollaway/mobile/services/browserServices";
import { registerRootComponent } from "expo";
import { BareCounter } from "./BareCounter";
import { DemoLogins } from "./DemoLogins";

// The API listens one port below the app.
const services = createBrowserServices(`http://${location.hostname}:${Number(location.port) - 1}`);

registerRootComponent(
  createRoot(services, {
    signInExtras: location.search === "?counter" ? <BareCounter /> : <DemoLogins />,
    frame: SingleTab,
  }),
);
