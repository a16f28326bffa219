FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
COPY --from=build /tmp/ai-voice-crm-*.tgz /tmp/
RUN npm install --global /tmp/ai-voice-crm-*.tgz \
  && npm cache clean --force \
  && install -d -o node /data /models
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data MODEL_DIR=/models
VOLUME /data /models
EXPOSE 8080 5060/udp 10000-10999/udp
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:' + (process.env.PORT ?? 8080) + '/api/health').then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["ai-voice-crm"]
CMD ["serve"]
