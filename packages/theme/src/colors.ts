export type Tone = "confirmed" | "warning" | "neutral" | "success" | "danger";

export interface Palette {
  page: string;
  card: string;
  /** The header, the action bar and the tab bar. */
  chrome: string;
  sunken: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  /** The filled card that leads a money screen. */
  hero: string;
  onHero: string;
  scrim: string;
  /** Pills and notices. */
  tones: Record<Tone, { text: string; fill: string }>;
  /** Calendar bars and night cells. */
  bars: Record<
    "confirmed" | "option" | "blocked",
    { text: string; fill: string }
  >;
}

export const light: Palette = {
  page: "#F6F8FB",
  card: "#FFFFFF",
  chrome: "#FFFFFF",
  sunken: "#F1F4F8",
  border: "#E3E8EF",
  text: "#0F172A",
  muted: "#475569",
  accent: "#0F4C75",
  onAccent: "#FFFFFF",
  hero: "#0F4C75",
  onHero: "#FFFFFF",
  scrim: "#0F172A73",
  tones: {
    confirmed: { text: "#1F5DB8", fill: "#E4EDFB" },
    warning: { text: "#9A5009", fill: "#FCEED6" },
    neutral: { text: "#475569", fill: "#F1F4F8" },
    success: { text: "#0E7555", fill: "#E5F4ED" },
    danger: { text: "#B42318", fill: "#FEE4E2" },
  },
  bars: {
    confirmed: { text: "#FFFFFF", fill: "#1F5DB8" },
    option: { text: "#3B2503", fill: "#FBBF24" },
    blocked: { text: "#1E293B", fill: "#CBD5E1" },
  },
};

export const dark: Palette = {
  page: "#0B1018",
  card: "#19212E",
  chrome: "#121923",
  sunken: "#0F151E",
  border: "#2A3445",
  text: "#E6EAF2",
  muted: "#94A3B8",
  accent: "#7BC0FF",
  onAccent: "#0B1018",
  hero: "#0F4C75",
  onHero: "#FFFFFF",
  scrim: "#000000A6",
  tones: {
    confirmed: { text: "#93C5FD", fill: "#0F1F36" },
    warning: { text: "#FBBF24", fill: "#2D1F08" },
    neutral: { text: "#94A3B8", fill: "#1A2230" },
    success: { text: "#34D399", fill: "#0E2A1F" },
    danger: { text: "#F87171", fill: "#2C100E" },
  },
  bars: {
    confirmed: { text: "#FFFFFF", fill: "#2563EB" },
    option: { text: "#3B2503", fill: "#FBBF24" },
    blocked: { text: "#E6EAF2", fill: "#3A475C" },
  },
};
