// All people, companies and yachts here are invented.

export const YACHT_NAMES = [
  "Aurora",
  "Bonaca",
  "Calypso",
  "Dalia",
  "Eos",
  "Fjaka",
  "Galeb",
  "Helios",
  "Iris",
  "Jugo",
  "Kairos",
  "Levant",
  "Maestral",
  "Nevera",
  "Oštro",
  "Pulenat",
  "Rona",
  "Sirena",
  "Tramontana",
  "Vela",
];

export const BASES = [
  "Split",
  "Dubrovnik",
  "Šibenik",
  "Zadar",
  "Trogir",
  "Pula",
];

export const AGENT_NAMES = [
  "Blue Horizon",
  "Nordwind Charter",
  "Sail & Sun",
  "Azzurro Mare",
  "Harbour Light",
  "Meltemi Travel",
  "Trade Winds",
];

export const BLOCK_REASONS = [
  "Engine service",
  "Owner's week",
  "Sail repair",
  "Antifouling",
];

export const CLIENTS_BY_COUNTRY = [
  {
    country: "Croatia",
    first: ["Đurđica", "Ivan", "Maja", "Luka", "Petra", "Ante"],
    last: ["Čačić", "Novak", "Horvat", "Marić", "Babić", "Šimić"],
  },
  {
    country: "Germany",
    first: ["Jörg", "Anna", "Lena", "Felix", "Uwe", "Katrin"],
    last: ["Müller", "Weber", "Meier", "Berg", "Krause", "Vogel"],
  },
  {
    country: "Italy",
    first: ["Giulia", "Marco", "Chiara", "Paolo", "Sara", "Luigi"],
    last: ["Rossi", "Costa", "Ferri", "Greco", "Marino", "Conti"],
  },
  {
    country: "France",
    first: ["Chloé", "Hugo", "Inès", "Rémi", "Léa", "Yann"],
    last: ["Dubois", "Moreau", "Lefèvre", "Girard", "Roux", "Perrin"],
  },
  {
    country: "Sweden",
    first: ["Åsa", "Nils", "Elin", "Björn", "Saga", "Olle"],
    last: ["Lind", "Andersen", "Holm", "Sjöberg", "Ek", "Nyström"],
  },
  {
    country: "Ireland",
    first: ["Niamh", "Conor", "Orla", "Seán", "Ciara", "Liam"],
    last: ["Murphy", "Walsh", "O'Brien", "Byrne", "Doyle", "Quinn"],
  },
];

export const WEEKLY_PRICES = {
  monohull: 2800,
  catamaran: 5600,
  motor: 7400,
  gulet: 12_500,
};
export const BERTHS = { monohull: 8, catamaran: 10, motor: 6, gulet: 14 };
