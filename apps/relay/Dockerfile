# The build context is the repository root.
FROM node:24-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --workspace @palmrack/relay --ignore-scripts \
	&& npm run build --workspace @palmrack/relay \
	&& rm -rf node_modules \
	&& npm ci --workspace @palmrack/relay --ignore-scripts --omit dev

FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4600 DO_NOT_TRACK=1
COPY --from=build /app /app
WORKDIR /app/apps/relay
USER node
EXPOSE 4600
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "dist/main.js"]
