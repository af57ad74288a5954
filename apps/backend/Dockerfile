# From the repository's root: docker build -f apps/backend/Dockerfile -t ondeixo .
FROM node:20-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --workspace @ondeixo/backend --include-workspace-root && npm run build
RUN npm ci --workspace @ondeixo/backend --omit dev && rm -r apps/backend/src

FROM node:20-slim
ENV NODE_ENV=production
WORKDIR /app/apps/backend
COPY --from=build /app/node_modules /app/node_modules
# With the catalogue and, if import-map was run before the build, the map index.
COPY --from=build /app/apps/backend .
USER node
EXPOSE 3000
CMD ["node", "dist/main.js"]
