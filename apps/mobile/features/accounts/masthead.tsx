import { space } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import mark from "@/assets/mark.png";
import { Card, Text } from "@/components/ui";
import { signInText as text } from "@/lib/strings/sign-in";

export function Masthead(): ReactElement {
  return (
    <Card hero style={styles.card}>
      <Image aria-hidden source={mark} style={styles.mark} />
      <Text variant="title" color="onHero">
        {text.product}
      </Text>
      <Text color="onHero">{text.tagline}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, marginBottom: space.xs },
  // The picture has a wide margin of its own.
  mark: { width: 112, height: 112, margin: -30, marginBottom: -space.xl },
});
