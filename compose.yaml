# The suite on PostgreSQL, behind Caddy for TLS. docs/running/docker.md has the steps.
services:
  suite:
    build: .
    restart: unless-stopped
    stop_grace_period: 15s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      DATABASE_URL: postgres://suite:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}@database/suite
      DATA_DIR: /data
      HOST: 0.0.0.0
      PORT: '4000'
      TRUST_PROXY: '1'
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: suite
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, suite]
      interval: 5s
      retries: 20

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: [caddy, reverse-proxy, --from, '${DOMAIN}', --to, 'suite:4000']
    ports: ['80:80', '443:443']
    volumes:
      - certificates:/data

volumes:
  files:
  database:
  certificates:
