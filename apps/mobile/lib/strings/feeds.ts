export const feedText = {
  title: "Calendar feeds",
  about:
    'Subscribe to a yacht\'s address in any calendar program. It shows only "Booked" or "Option", to anyone who has the address.',
  noYachts: "No yachts yet",
  noYachtsHint: "Each yacht of the fleet can have a calendar address.",
  search: "Search yachts",
  noMatch: "No yacht has that name",
  on: "On",
  address: "Calendar address",
  delay:
    "Calendar programs can be a day behind, so check here before you promise a week.",
  noAddress: "You have no calendar address for this yacht.",
  create: "Create address",
  copy: "Copy",
  copied: "Address copied",
  notCopied: "Select the address to copy it.",
  share: "Share",
  revoke: "Revoke",
  confirmRevoke: {
    title: "Revoke this address?",
    message: "Calendars that use it will stop updating. This cannot be undone.",
    confirmLabel: "Revoke",
    danger: true,
  },
} as const;
