import { space } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card, Icon, Text } from "@/components/ui";
import { signInText as text } from "@/lib/strings/sign-in";

export function Masthead(): ReactElement {
  return (
    <Card hero style={styles.card}>
      <Icon name="boat-outline" size={40} color="onHero" />
      <Text variant="title" color="onHero">
        {text.product}
      </Text>
      <Text color="onHero">{text.tagline}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, marginBottom: space.xs },
});
