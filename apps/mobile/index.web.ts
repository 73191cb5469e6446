import "./theme/global.css";
import "./app/noEval";
import { registerRootComponent } from "expo";
import { createRoot } from "./app/createRoot";
import { SingleTab } from "./app/SingleTab";
import { createBrowserServices } from "./services/browserServices";

// The server that answers the API also serves this build.
registerRootComponent(createRoot(createBrowserServices(location.origin), { frame: SingleTab }));

// Once visited, the app opens with no network, and the browser is asked not to clear its queue to make room.
void navigator.serviceWorker?.register("/sw.js");
void navigator.storage?.persist();
