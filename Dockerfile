# The first stage builds the package, web app included, and installs it. The second holds only the result.
FROM node:22-bookworm AS build
ENV EXPO_NO_TELEMETRY=1
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /app
RUN tar -xzf /tmp/business-erp-crm-*.tgz --strip-components=1 \
  && cp /source/package-lock.json . \
  && npm pkg delete scripts.prepare \
  && npm ci --omit=dev

FROM node:22-bookworm-slim
ENV NODE_ENV=production DATA_DIR=/data
# Together these save about a quarter of the memory.
ENV MALLOC_ARENA_MAX=2 NODE_OPTIONS=--max-semi-space-size=4
COPY --from=build /app /app
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /app
VOLUME /data
EXPOSE 4000
HEALTHCHECK --start-period=2m CMD ["node", "-e", "fetch('http://127.0.0.1:4000/api/health').then((it) => process.exit(it.ok ? 0 : 1))"]
CMD ["node", "server/server.js"]
