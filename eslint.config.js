import { readdirSync } from "node:fs"
import js from "@eslint/js"
import { defineConfig } from "eslint/config"
import importX from "eslint-plugin-import-x"
import reactHooks from "eslint-plugin-react-hooks"
import globals from "globals"
import typescript from "typescript-eslint"

/** Refuses imports of the named workspaces, by package name or by a path that climbs into them. */
const neverImport = (workspaces, ...more) => ({
  "no-restricted-imports": [
    "error",
    {
      patterns: [
        {
          regex: `^(@field-agency/|(\\.\\./)+)(${workspaces.join("|")})(/|$)`,
          message: "Imports point one way: mobile and server use core, and never each other.",
        },
        ...more,
      ],
    },
  ],
})

/** Within `folder`, each entry may import only from those listed before it. */
const layers = (folder, order) =>
  order.slice(0, -1).map((layer, index) => ({
    target: `${folder}/${layer}`,
    from: order.slice(index + 1).map((above) => `${folder}/${above}`),
    message: `In ${folder}, imports point leftwards: ${order.join(" < ")}.`,
  }))

const AREAS = [
  "payouts",
  "programs",
  "toolkit",
  "tasks",
  "meetings",
  "groups",
  "faq",
  "agents",
  "roster",
  "rounds",
  "audit",
  "targets",
  "accounts",
  "files",
  "mail",
  "live",
  "companion",
  "dashboard",
  "index.ts",
]
const unplaced = readdirSync(`${import.meta.dirname}/server/src/areas`).filter(
  (name) => !AREAS.includes(name) && !name.startsWith("."),
)
if (unplaced.length) throw new Error(`Add ${unplaced} to AREAS, after the areas that it imports.`)

const SERVER_LAYERS = [
  ...layers("server/src", [
    "platform",
    "shared",
    "areas",
    "agent-page",
    "backup",
    "app",
    "commands",
  ]),
  ...layers("server/src/platform", [
    "system",
    "database",
    "settings.ts",
    "storage",
    "callers.ts",
    "live",
    "services.ts",
    "tokens.ts",
    "context.ts",
    "http",
    "index.ts",
  ]),
  ...layers("server/src/areas", AREAS),
]

const APP_LAYERS = [
  ...layers("mobile/app", [
    "config",
    "i18n",
    "utils",
    "theme",
    "services",
    "models",
    "hooks",
    "components",
    "screens",
    "runtime",
    "app.tsx",
  ]),
  {
    target: "mobile/app/!(navigators|screens)/**",
    from: "mobile/app/navigators",
    message: "Only screens and app.tsx import the navigators.",
  },
  {
    target: "mobile/app/screens",
    from: "mobile/app/navigators",
    except: ["./index.ts", "./types.ts"],
    message: "A screen takes only the route types and useAppNavigation from the navigators.",
  },
]

/** Holds a folder's imports to its layers, and refuses cycles. */
const layered = (folder, zones, extensions, tsconfig) => ({
  files: [`${folder}/**`],
  plugins: { "import-x": importX },
  settings: {
    "import-x/extensions": [".ts", ".tsx"],
    "import-x/resolver-next": [importX.createNodeResolver({ extensions, tsconfig })],
  },
  rules: {
    "import-x/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
    "import-x/no-cycle": ["error", { ignoreExternal: true }],
  },
})

const missingInHermes = {
  "no-restricted-properties": [
    "error",
    ...[
      "Segmenter",
      "PluralRules",
      "RelativeTimeFormat",
      "ListFormat",
      "DisplayNames",
      "supportedValuesOf",
    ].map((property) => ({ object: "Intl", property, message: "Hermes does not have it." })),
    ...["formatToParts", "toSorted"].map((property) => ({
      property,
      message: "Hermes does not have it everywhere.",
    })),
  ],
}

export default defineConfig(
  { ignores: ["**/dist/", "**/.expo/", "**/.cache/", "data/", "mobile/android/", "mobile/ios/"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["core/src/**"],
    rules: {
      ...neverImport(["mobile", "server"], { regex: "^node:", message: "core does no I/O." }),
      ...missingInHermes,
    },
  },
  { files: ["server/**"], rules: neverImport(["mobile"]) },
  layered("server/src", SERVER_LAYERS, [".ts"]),
  layered("mobile/app", APP_LAYERS, [".ts", ".tsx", ".native.ts", ".native.tsx"], {
    configFile: `${import.meta.dirname}/mobile/tsconfig.json`,
  }),
  {
    files: ["mobile/app/**"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      ...neverImport(["server"]),
      ...missingInHermes,
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["mobile/*.js", "mobile/test/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["mobile/public/*.js"], languageOptions: { globals: globals.serviceworker } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
)
