export const presets = {
  title: "My presets",
};
