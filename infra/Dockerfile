# From the repository's root: docker build -f infra/Dockerfile -t yacht-charter .

FROM node:22-slim AS build
WORKDIR /source
COPY . .
# The web app's crash reports, if you want them.
ARG SENTRY_DSN
RUN npm pack --pack-destination /tmp && npm install --prefix /opt/yacht-charter /tmp/yacht-charter-*.tgz

FROM node:22-slim
COPY --from=build /opt/yacht-charter/node_modules /opt/yacht-charter/node_modules
ENV PATH=/opt/yacht-charter/node_modules/.bin:$PATH \
    NODE_ENV=production \
    HOST=0.0.0.0 \
    PORT=3000 \
    DATA_DIR=/data
RUN install -d -m 700 -o node -g node /data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["yacht-charter"]
