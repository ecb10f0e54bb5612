import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { parser as typescriptParser } from "typescript-eslint";

const TEST_FILES = ["**/__tests__/**", "**/*.test.{ts,tsx}"];

// Each directory of src/ and the other directories that it may import.
const LOGIC_LAYERS = ["workflows", "store", "domain", "i18n", "utils", "types"];
const SHARED_UI_LAYERS = ["components", "hooks", "theme", ...LOGIC_LAYERS];
const ALLOWED_IMPORTS = {
  navigation: ["screens", ...SHARED_UI_LAYERS],
  screens: SHARED_UI_LAYERS,
  components: SHARED_UI_LAYERS,
  hooks: ["theme", ...LOGIC_LAYERS],
  theme: [],
  workflows: LOGIC_LAYERS,
  store: ["domain", "utils", "types"],
  services: ["domain", "utils", "types"],
  domain: ["utils", "types"],
  i18n: ["utils", "types"],
  utils: ["types"],
  types: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
  })),
  { target: "./src/App.tsx", from: "./src/services" },
  { target: "./src/!(services)/**/*", from: "./modules" },
  { target: ["./src", "./modules", "./index.tsx"], from: ["./dev", "./e2e"] },
];

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/ios/", "**/android/"]),
  expoConfig,
  { files: ["**/*.mts"], languageOptions: { parser: typescriptParser } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      // tsc reports the same errors without parsing every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{src,modules}/**/*.{ts,tsx}", "index.tsx"],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptParser,
      parserOptions: { projectService: true },
    },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-properties": [
        "error",
        ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map(
          (property) => ({
            object: "Intl",
            property,
            message: `Hermes does not implement Intl.${property}.`,
          }),
        ),
      ],
      "react/jsx-no-literals": "error",
    },
  },
  {
    files: [`src/{${LOGIC_LAYERS.join(",")}}/**/*.ts`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo*"] },
      ],
    },
  },
]);
