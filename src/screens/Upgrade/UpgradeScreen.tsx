import Bookmark from "lucide-react-native/icons/bookmark";
import Layers from "lucide-react-native/icons/layers";
import Monitor from "lucide-react-native/icons/monitor";
import Scissors from "lucide-react-native/icons/scissors";
import Sparkles from "lucide-react-native/icons/sparkles";
import Zap from "lucide-react-native/icons/zap";
import { StyleSheet } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { FeatureRow } from "../../components/FeatureRow";
import { HeaderBar } from "../../components/HeaderBar";
import { OutlinedCard } from "../../components/OutlinedCard";
import { ScreenFrame } from "../../components/ScreenFrame";
import { useTranslator } from "../../hooks/useTranslator";
import { PurchaseActions } from "./PurchaseActions";
import { UpgradeGlow } from "./UpgradeGlow";
import { UpgradeHero } from "./UpgradeHero";
import { useUpgrade } from "./useUpgrade";

const BENEFITS = [
  { name: "batch", icon: Layers },
  { name: "concurrency", icon: Zap },
  { name: "resolution", icon: Monitor },
  { name: "editing", icon: Scissors },
  { name: "presets", icon: Bookmark },
  { name: "future", icon: Sparkles },
] as const;

export function UpgradeScreen() {
  const { translate } = useTranslator();
  const { isPro, isJustUnlocked, closeScreen } = useUpgrade();
  const proMessageKind = isJustUnlocked ? "success" : "alreadyPro";

  return (
    <ScreenFrame
      header={<HeaderBar leading="close" />}
      background={<UpgradeGlow />}
      footer={
        isPro ? (
          <ActionButton
            label={translate("upgrade.continue")}
            onPress={closeScreen}
          />
        ) : (
          <PurchaseActions />
        )
      }
    >
      <UpgradeHero
        title={translate(
          isPro ? `upgrade.${proMessageKind}.title` : "upgrade.title",
        )}
        message={translate(
          isPro ? `upgrade.${proMessageKind}.message` : "upgrade.subtitle",
        )}
        isUnlocked={isPro}
      />
      <OutlinedCard style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={translate(`upgrade.benefits.${name}.title`)}
            description={translate(`upgrade.benefits.${name}.description`)}
          />
        ))}
      </OutlinedCard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 14 },
});
