export const signInText = {
  product: "Yacht Charter",
  tagline: "Your fleet, bookings and invoices.",
  title: "Sign in",
  email: "Email",
  emailHint:
    "We send you a code. There is no password, and a new address makes a new account.",
  sendCode: "Send code",
  codeTitle: "Enter your code",
  code: "Code",
  codeHint: "It works once, for 10 minutes.",
  sentTo: {
    email: (email: string): string => `We sent a 6-digit code to ${email}.`,
    terminal: (email: string): string =>
      `This server sends no mail yet, so the code for ${email} is printed in the terminal where the server runs.`,
  },
  signIn: "Sign in",
  resend: "Send a new code",
  resent: "A new code is on its way.",
};

export const createCompanyText = {
  title: "Create company",
  intro:
    "You can change these later in Settings. The currency is fixed once you have a booking.",
  name: "Company name",
  currency: "Currency",
  prefix: "Invoice prefix",
  prefixHint: (number: string): string => `As in ${number}`,
  taxRate: "Tax rate",
  taxHint: "Your prices include it.",
  timeZone: "Time zone",
  create: "Create company",
  invited: "Joining a company as staff or as an agent?",
  invitedHint: (email: string): string =>
    `Ask them to invite ${email}. You need no company of your own.`,
  checkInvitations: "Check for invitations",
  noInvitation: "There is no invitation for this address yet.",
  signOut: "Sign out",
};
