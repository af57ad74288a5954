import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tooling = ["**/dev/**", "@ondeixo/dev", "**/e2e/**", "**/bench/**"];
const backend = ["@ondeixo/backend", "**/backend/**"];
const mobile = ["@ondeixo/mobile", "**/mobile/**"];

function mayNotImport(files, group, paths = []) {
  const patterns = [{ group, message: "Imports point one way: tooling → apps → packages." }];
  return { files, rules: { "no-restricted-imports": ["error", { patterns, paths }] } };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", ".cache/", "**/expo-env.d.ts"]),
  { files: ["apps/mobile/**", "dev/web/**"], extends: [expo] },
  {
    files: ["**/*.{ts,tsx,js}"],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // TypeScript already resolves imports, and knows package exports.
      "import/no-unresolved": "off",
    },
  },
  { files: ["apps/mobile/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  mayNotImport(["packages/**/*.ts"], [...tooling, ...backend, ...mobile, "react", "react-native"]),
  mayNotImport(["apps/backend/**/*.ts"], [...tooling, ...mobile]),
  mayNotImport(
    ["apps/mobile/**/*.{ts,tsx}"],
    [...tooling, ...backend],
    [
      {
        name: "lucide-react-native",
        allowTypeImports: true,
        message: "Metro does not tree-shake: import lucide-react-native/icons/<name>.",
      },
    ],
  ),
);
