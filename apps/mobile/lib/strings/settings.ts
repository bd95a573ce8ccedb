import {
  INVITATION_DAYS,
  type Member,
  type MemberRole,
} from "@yacht-charter/rules";
import type { Question } from "../overlays";
import type { StatusLook } from "./labels";

export const settingsText = {
  title: "Settings",
  switchCompany: "Switch company",
  switched: (name: string): string => `Now in ${name}`,
  company: "Company",
  details: "Company details",
  detailsHint: "Name, address, tax and bank",
  charter: "Charter defaults",
  charterHint: "Check-in times and extras",
  numbering: "Invoice numbering",
  numberingHint: (number: string): string => `Next is ${number}`,
  members: "Members",
  membersHint: "Owners and staff",
  data: "Data",
  import: "Import",
  importHint: "Yachts and bookings from a spreadsheet",
  export: "Export",
  exportHint: "Bookings, invoices and payments",
  feeds: "Calendar feeds",
  feedsHint: "A yacht's dates in another calendar",
  account: "Account",
  createAnother: "Create another company",
  createOwn: "Create your own company",
  signOut: "Sign out",
  askSignOut: {
    title: "Sign out?",
    message:
      "The copy kept for offline use is removed from this device. You need a new code to sign in again.",
    confirmLabel: "Sign out",
  },
  leaving: "Leave or delete",
  leave: "Leave company",
  askLeave: (name: string): string => `Leave ${name}?`,
  leaveHint:
    "You lose access at once, and need a new invitation to come back. Your bookings stay with the company.",
  confirmLeave: "Leave",
  left: (name: string): string => `You left ${name}`,
  saved: "Saved",
};

export const companyText = {
  name: "Company name",
  email: "Reply-to email",
  emailHint: "Clients' replies to your invoices go here.",
  address: "Address",
  taxId: "Tax id",
  money: "Money and time",
  currency: "Currency",
  currencyLocked: "The currency cannot change once a booking exists.",
  taxRate: "Tax rate",
  taxHint: "Included in every price. Existing bookings keep their rate.",
  timeZone: "Time zone",
  timeZoneHint: "Decides today's date, and when an invoice is overdue.",
  bank: "Bank",
  iban: "IBAN",
  ibanHint: "Invoices in euros then carry a payment QR code.",
  bic: "BIC",
  ownersOnly: "Only an owner can change the bank details.",
  invoices: "Invoices",
  footer: "Invoice footer",
  proForma: "Pro forma",
  proFormaHint:
    "Prints “Pro forma, not a tax invoice”. This app does not report invoices to a tax authority.",
  frozen:
    "Issued invoices stay as they are, except that a blank address, tax id or bank detail is filled in once.",
};

export const numberingText = {
  next: "Next invoice",
  nextYear: (year: number, number: string): string =>
    `Then ${number}, if issued in ${year}`,
  unclear: "Check the prefix and the number",
  prefix: "Invoice prefix",
  sequence: "Next number",
  sequenceHint: "It can only be raised.",
  restart: "Restart each year",
  restartHint: "Each new year begins at 0001.",
  about:
    "Invoices and credit notes share one series. Issued numbers never change and are never used again.",
  askRaise: (number: string): string => `Continue at ${number}?`,
  raiseHint: "The numbers in between are skipped, and this cannot be undone.",
  raise: "Raise number",
};

export const membersText = {
  invite: "Invite member",
  role: "Role",
  roleHints: {
    staff: "Books, invoices, and manages yachts and agents.",
    owner: "Also manages members and bank details, and can delete the company.",
  } satisfies Record<MemberRole, string>,
  you: "you",
  invitedOn: (date: string): string => `invited ${date}`,
  statuses: {
    active: { label: "Active", tone: "success" },
    invited: { label: "Invited", tone: "warning" },
    expired: { label: "Expired", tone: "neutral" },
  } satisfies Record<Member["status"], StatusLook>,
  make: { owner: "Make owner", staff: "Make staff" },
  askMake: (email: string, role: MemberRole): string =>
    `Make ${email} ${role === "owner" ? "an owner" : "staff"}?`,
  roleChanged: "Role changed",
  lastOwner: "Make another member an owner first.",
  removal: {
    label: "Remove",
    ask: (email: string): Question => ({
      title: `Remove ${email}?`,
      message: "They lose access at once. What they entered stays.",
      confirmLabel: "Remove",
      danger: true,
    }),
    done: "Member removed",
  },
  about:
    "Agents are invited from the Agents tab, and see only availability and their own bookings.",
};

export const deleteCompanyText = {
  title: "Delete company",
  warning: "This cannot be undone",
  consequences: (name: string): string =>
    `Every yacht, booking, invoice and payment of ${name} is deleted. Its members and agents lose access.`,
  exportFirst: "Export your records first",
  exportHint: "The law may require you to keep invoices for years.",
  name: "Company name",
  nameHint: (name: string): string => `Type ${name} to confirm.`,
  confirm: "Delete for good",
  deleted: (name: string): string => `${name} was deleted`,
};

export const deleteAccountText = {
  title: "Delete my account",
  warning: "This cannot be undone",
  consequences:
    "You are signed out on every device and lose access to all your companies. Their bookings and invoices stay with them, and their history still shows your address.",
  companies: "Your companies",
  ownerHint:
    "Where you are the only owner, first make another member an owner, or delete the company.",
  ask: {
    title: "Delete your account?",
    message: "This cannot be undone.",
    confirmLabel: "Delete",
    danger: true,
  },
  deleted: "Your account was deleted",
};

export const invitationText = {
  title: "Invitation",
  invited: "You are invited",
  signInHint: (email: string): string =>
    `Sign in with ${email || "the address that the invitation was sent to"} to accept. There is no password: you get a code by email.`,
  continue: "Continue",
  otherAddress: "This invitation is for another address",
  otherAddressHint: (invited: string, current: string): string =>
    `It was sent to ${invited}, and you are signed in as ${current}.`,
  switchAccount: "Sign out and continue",
  stay: "Stay signed in",
  choose: "Choose where to go",
  none: "No open invitation",
  missing: (email: string): string =>
    `An invitation lasts ${INVITATION_DAYS} days. If the company that invited you is not here, ask them to send it to ${email} again.`,
};
