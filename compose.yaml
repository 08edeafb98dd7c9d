# Two servers on PostgreSQL behind Caddy. `docker compose config` accepts it, but no engine has run it yet.
# Set DOMAIN, POSTGRES_PASSWORD (letters and digits) and TIMEKEEPING_SECRET_KEY in .env.
x-server: &server
  build: .
  restart: unless-stopped
  environment:
    DATABASE_URL: postgres://timekeeping:${POSTGRES_PASSWORD:?}@postgres/timekeeping
    TIMEKEEPING_PUBLIC_URL: https://${DOMAIN:?}
    TIMEKEEPING_SECRET_KEY: ${TIMEKEEPING_SECRET_KEY:?}
    TIMEKEEPING_TRUSTED_PROXIES: uniquelocal
  volumes: [data:/data]
  depends_on:
    postgres: { condition: service_healthy }

services:
  server-1: *server
  server-2: *server

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: timekeeping
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, timekeeping]
      interval: 5s

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?} --to server-1:8080 --to server-2:8080
    ports: ["80:80", "443:443"]
    volumes: [caddy:/data]

volumes: { data: {}, postgres: {}, caddy: {} }
