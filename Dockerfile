# Untried: no container engine has built this file yet.
FROM node:24-trixie AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --ignore-scripts --pack-destination /tmp

FROM node:24-trixie-slim
# pg_dump and pg_restore, for backups of a PostgreSQL installation.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/timekeeping-*.tgz /tmp/
RUN npm install --global --ignore-scripts /tmp/timekeeping-*.tgz && rm /tmp/*.tgz && install -d -o node -m 700 /data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:8080/api/v1/ready').then((answer) => process.exit(answer.ok ? 0 : 1))"
ENTRYPOINT ["timekeeping"]
CMD ["serve", "--host", "0.0.0.0", "--data", "/data"]
