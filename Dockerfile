# Builds the package and installs it, as docs/operating.md does by hand. compose.yaml runs the result.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci --no-audit --no-fund && npm pack --pack-destination /tmp
WORKDIR /opt/estate
RUN echo '{ "allowScripts": { "better-sqlite3": true } }' > package.json \
  && npm install --no-audit --no-fund /tmp/housing-estate-community-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/estate /opt/estate
RUN ln -s /opt/estate/node_modules/.bin/estate /usr/local/bin/estate \
  && install -d -o node -g node -m 700 /data /backups
# MALLOC_ARENA_MAX keeps each thread from holding on to the memory of a photo that it converted.
ENV HOST=0.0.0.0 DATA_DIR=/data BACKUP_DIR=/backups MALLOC_ARENA_MAX=2
USER node
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/api/v1/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["estate", "serve"]
