// This project has no native build of its own. With the app's identifiers, it
// opens in the development build that `npm run ios` or `npm run android` installs.
const { name, slug, version, platforms, ios, android } =
  require("../../app.json").expo;

module.exports = {
  name: `${name} device checks`,
  slug,
  version,
  platforms,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
