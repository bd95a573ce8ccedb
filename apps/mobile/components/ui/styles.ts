import { dark, light, type Palette } from "@yacht-charter/theme";
import { StyleSheet, useColorScheme } from "react-native";

export function usePalette(): Palette {
  return useColorScheme() === "dark" ? dark : light;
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
