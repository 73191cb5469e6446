import "./theme/global.css";
import { registerRootComponent } from "expo";
import { createRoot } from "./app/createRoot";
import { configuredApiUrl } from "./services/device/apiUrl";
import { createPhoneServices } from "./services/phoneServices";

const apiUrl = configuredApiUrl();
if (!apiUrl) throw new Error("Set API_URL to the server's address when building the phone app.");

registerRootComponent(createRoot(createPhoneServices(apiUrl)));
