export const HELP = `Yacht Charter: fleet calendar, clash-free bookings and invoicing

Usage:
  yacht-charter               Serve the API and the web app
  yacht-charter backup FILE   Write the whole database to FILE
  yacht-charter restore FILE  Load FILE into an empty database
  yacht-charter --version
  yacht-charter --help

Settings, from the environment or a .env file in this folder:
  PORT, HOST             Where to listen (3000, 127.0.0.1)
  DATA_DIR               The embedded database and its daily backups (./data)
  DATABASE_URL           Use this PostgreSQL instead
  DATABASE_CONNECTIONS   This server's connections to PostgreSQL (10)
  SMTP_URL, MAIL_FROM    The mail server. Without one, sign-in codes appear here
  PUBLIC_URL             The address for links in mail
  TRUST_PROXY            true behind a reverse proxy
  RATE_LIMIT_PER_MINUTE  Requests per user, or per IP address before sign-in
  LOG_LEVEL              info (every request), warn (default), error or silent
  SENTRY_DSN             Lets the web app send crash reports there`;
