import { useNavigation } from "@react-navigation/native";
import type { Navigation } from "../lib/routes";

export function useNav(): Navigation {
  return useNavigation<Navigation>();
}

/** Starts again from the first screen that the user may see. */
export function useRestart(): () => void {
  const navigation = useNav();
  return () => navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] ?? "Tabs" }] });
}

/** Goes back, or to the first screen when this one was opened by its address. */
export function useBack(): () => void {
  const navigation = useNav();
  const restart = useRestart();
  return () => (navigation.canGoBack() ? navigation.goBack() : restart());
}
