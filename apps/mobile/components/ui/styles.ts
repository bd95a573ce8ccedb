import { dark, light, type Palette } from "@yacht-charter/theme";
import { useSyncExternalStore } from "react";
import { Appearance, StyleSheet } from "react-native";

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

const currentPalette = (): Palette =>
  Appearance.getColorScheme() === "dark" ? dark : light;

/** On the web, `useColorScheme` misses a change that comes while a component is redrawing. */
export function usePalette(): Palette {
  return useSyncExternalStore(onSchemeChange, currentPalette);
}

/** Makes a hook that gives the style sheet for the system's light or dark mode. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(light));
  const darkStyles = StyleSheet.create(build(dark));
  return function useStyles() {
    return usePalette() === dark ? darkStyles : lightStyles;
  };
}

export const feedback = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
