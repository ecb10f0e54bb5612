export interface Stats {
  totalVideos: number;
  totalBytesSaved: number;
  /** Increases with each reset, so a re-encode can tell whether its earlier output is in the totals. */
  period: number;
}
