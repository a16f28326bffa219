services:
  server:
    build: .
    restart: unless-stopped
    # Calls need a wide range of UDP ports and their true source addresses, which Docker's NAT hides.
    network_mode: host
    env_file: .env
    environment:
      HOST: ${HOST:-127.0.0.1}
      DATABASE_URL: postgres://crm:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@127.0.0.1:5432/crm
    volumes:
      - data:/data
      - models:/models
    stop_grace_period: 6m
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    ports:
      - 127.0.0.1:5432:5432
    environment:
      POSTGRES_USER: crm
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U crm
      interval: 2s
      retries: 30

volumes:
  data:
  models:
  database:
