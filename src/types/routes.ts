export type RouteParams = {
  Home: undefined;
  Configure: undefined;
  Presets: undefined;
  VideoDetail: { videoId: string };
  Results: undefined;
  Stats: undefined;
  Settings: undefined;
  Upgrade: undefined;
};
