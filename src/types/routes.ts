export type RouteParams = {
  Home: undefined;
  /** `presetId` names a custom preset to select in the draft. */
  Configure: { presetId: string } | undefined;
  Presets: undefined;
  VideoDetail: { videoId: string };
  Results: undefined;
  Stats: undefined;
  Settings: undefined;
  Upgrade: undefined;
};
