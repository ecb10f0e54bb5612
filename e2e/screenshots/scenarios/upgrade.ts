import type { BillingMode } from "../../../dev/fakeBilling";
import type { Scenario } from "../createScenarioContext";

/** Opens Upgrade while the store answers in `mode`. */
function createPriceScenario(mode: BillingMode): Scenario {
  return async ({ launch, press, run }) => {
    await launch();
    await run((app, mode) => (app.services.billing.mode = mode), mode);
    await press("common.goPro");
  };
}

const openUpgrade = createPriceScenario("succeed");

/** Loads the price, then presses Buy while the store answers in `mode`. */
function createPurchaseScenario(mode: BillingMode): Scenario {
  return async (context) => {
    await openUpgrade(context);
    const buyButton = context.find("upgrade.buy", { price: "$4.99" });
    await buyButton.waitFor();
    await context.run((app, mode) => (app.services.billing.mode = mode), mode);
    await buyButton.click();
  };
}

export const upgrade: Record<string, Scenario> = {
  loadingPrice: createPriceScenario("hang"),
  noPrice: createPriceScenario("fail"),
  idle: openUpgrade,
  processing: createPurchaseScenario("hang"),
  pending: createPurchaseScenario("pending"),
  success: createPurchaseScenario("succeed"),
  error: createPurchaseScenario("fail"),

  async nothingToRestore(context) {
    await openUpgrade(context);
    await context.press("upgrade.restore");
  },

  async alreadyPro({ launch, press }) {
    await launch({ isPro: true });
    await press("home.openSettings");
    await press("upgrade.title");
  },
};
