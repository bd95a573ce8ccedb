# The server on PostgreSQL, with Mailpit to catch its mail:
#   POSTGRES_PASSWORD=letters-and-digits docker compose -f infra/compose.yaml up --build
# The app is then at http://localhost:3000 and the mail at http://localhost:8025.
name: yacht-charter

services:
  server:
    build:
      context: ..
      dockerfile: infra/Dockerfile
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://yacht:${POSTGRES_PASSWORD:?Choose a password for the database}@postgres/yacht
      SMTP_URL: ${SMTP_URL:-smtp://mailpit:1025}
      MAIL_FROM: ${MAIL_FROM:-bookings@example.com}
      PUBLIC_URL: ${PUBLIC_URL:-http://localhost:3000}
      LOG_LEVEL: info
    ports:
      - "127.0.0.1:3000:3000"
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: yacht
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Choose a password for the database}
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=yacht"]
      interval: 2s
      retries: 30
    volumes:
      - postgres:/var/lib/postgresql/data

  mailpit:
    image: axllent/mailpit:v1.26.3
    restart: unless-stopped
    ports:
      - "127.0.0.1:8025:8025"

volumes:
  postgres:
