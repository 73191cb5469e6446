import { useEffect, useLayoutEffect } from "react";
import { Uniwind, useUniwind } from "uniwind";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { restoreAppearance } from "../store/settings/appearance";

/** Applies the appearance chosen in Settings, and returns the name of the active theme. */
export function useAppearance(): string {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.appearance);
  useEffect(() => void dispatch(restoreAppearance()), [dispatch]);
  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);
  return useUniwind().theme;
}
