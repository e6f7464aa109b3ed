// The server has the browser build under /app. Expo does not support a base URL on phones, where it
// would also prefix the paths of fonts and images, so only that build gets one.
module.exports = ({ config }) =>
  process.env.npm_lifecycle_event === "build:web"
    ? { ...config, experiments: { baseUrl: "/app" } }
    : config
