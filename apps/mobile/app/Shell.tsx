import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { NoticeTaps } from "../components/notices/NoticeTaps";
import { SyncToasts } from "../components/sync/SyncToasts";
import { SheetHost } from "../components/ui/Confirm";
import { ErrorState } from "../components/ui/States";
import { Toasts } from "../components/ui/Toasts";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { dotted } from "../lib/text";
import { restoreAccount } from "../store/account";
import { FONTS } from "../theme/fonts";
import { usePalette } from "../theme/palette";
import { useLinkingProps } from "./linking";
import { RootStack } from "./RootStack";
import { useAppearance } from "./useAppearance";

/** Holds the splash screen until the fonts and the stored account are in, then shows the app. */
export function Shell(): ReactElement {
  const dispatch = useAppDispatch();
  const { page } = usePalette();
  const isDark = useAppearance() === "dark";
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = useAppSelector((state) => state.account.ready) && (hasFonts || fontError !== null);
  const [openError, setOpenError] = useState<unknown>();
  const open = useCallback(() => void dispatch(restoreAccount()).catch(setOpenError), [dispatch]);
  const linkingProps = useLinkingProps();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [isDark, page]);

  useEffect(open, [open]);
  useEffect(() => {
    if (isReady || openError) hideSplash();
  }, [isReady, openError]);

  if (!isReady)
    return (
      <View className="flex-1 justify-center bg-page p-5">
        {openError !== undefined && <ErrorState error={openError} retry={open} />}
      </View>
    );
  return (
    <NavigationContainer
      {...linkingProps}
      theme={theme}
      documentTitle={{ formatter: (options) => dotted(options?.title, "Rollaway") }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <SheetHost>
        <RootStack />
        <NoticeTaps />
      </SheetHost>
      <SyncToasts />
      <Toasts />
    </NavigationContainer>
  );
}
