export const upgrade = {
  title: "Slimreel Pro",
};
