export const upgrade = {
  title: "Slimreel Pro",
  subtitle: "Pay once. Yours for life.",
  benefits: {
    batch: {
      title: "No batch limit",
      description: "Add as many videos as you like",
    },
    concurrency: {
      title: "Up to 4 at once",
      description: "Get through big batches sooner",
    },
    resolution: { title: "4K output", description: "Keep every pixel" },
    editing: {
      title: "Trim, rotate and color",
      description: "All in the same pass",
    },
    presets: {
      title: "Your own presets",
      description: "Including the audio sample rate",
    },
    future: {
      title: "Future Pro features",
      description: "Included at no extra cost",
    },
  },
  loadingPrice: "Getting the price…",
  buy: "Buy · %{price}",
  restore: "Restore",
  restoreHint: "Unlocks Pro if you bought it before",
  processing: "Waiting for the store…",
  tryAgain: "Try again",
  continue: "Continue",
  pending: {
    title: "Purchase pending",
    message: "Pro unlocks by itself once the payment is approved.",
  },
  error: {
    title: "Store unreachable, try later",
    message: "Check your connection and try again.",
  },
  nothingToRestore: {
    title: "Nothing to restore",
    message: "Sign in to the store with the account that bought Pro.",
  },
  success: {
    title: "Pro is unlocked",
    message: "Thank you! Everything below is yours for life.",
  },
  alreadyPro: {
    title: "You have Slimreel Pro",
    message: "Everything below is yours for life.",
  },
};
