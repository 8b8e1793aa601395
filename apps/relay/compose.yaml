name: palmrack

x-relay: &relay
  build:
    context: ../..
    dockerfile: apps/relay/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgresql://palmrack:${POSTGRES_PASSWORD:?}@database/palmrack

services:
  database:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: palmrack
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username palmrack
      interval: 5s
      retries: 12

  migrate:
    <<: *relay
    command: npm run migrate
    depends_on:
      database:
        condition: service_healthy

  relay:
    <<: *relay
    restart: unless-stopped
    # Longer than a push in flight can take.
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:4600:4600
    depends_on:
      migrate:
        condition: service_completed_successfully

volumes:
  database:
