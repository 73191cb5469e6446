import { preventAutoHideAsync } from "expo-splash-screen";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ServicesContext } from "../hooks/useServices";
import { SignInExtrasContext } from "../roles/shared/screens/auth/SignIn";
import type { Services } from "../services";
import { type AppStore, createAppStore } from "../store";
import { PaletteProvider } from "../theme/palette";
import { CrashBoundary } from "./CrashBoundary";
import { Shell } from "./Shell";

interface RootOptions {
  /** Shown beneath the sign-in form. */
  signInExtras?: ReactNode;
  /** Stands between the store and the screens, for what only one platform needs. */
  frame?: (props: { children: ReactNode }) => ReactNode;
}

function Root({
  services,
  store,
  signInExtras,
  frame: Frame = Fragment,
}: RootOptions & { services: Services; store: AppStore }): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SignInExtrasContext value={signInExtras}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaletteProvider>
                  <Frame>
                    <CrashBoundary>
                      <Shell />
                    </CrashBoundary>
                  </Frame>
                </PaletteProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </SignInExtrasContext>
      </Provider>
    </ServicesContext>
  );
}

/** Makes the app out of the services that an entry file built. */
export function createRoot(services: Services, options: RootOptions = {}): () => ReactElement {
  void preventAutoHideAsync();
  const store = createAppStore(services);
  return () => <Root {...options} services={services} store={store} />;
}
