export const detail = {
  title: "Video",
};
