import Crown from "lucide-react-native/icons/crown";
import X from "lucide-react-native/icons/x";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FREE_VIDEO_LIMIT } from "../domain/tierLimits";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAppNavigation } from "../hooks/useAppNavigation";
import { useNotices } from "../hooks/useStores";
import { useTranslator } from "../hooks/useTranslator";
import type { Translate } from "../i18n/catalog";
import type { Notice } from "../store/noticeStore";
import { RADIUS, SPACING } from "../theme/tokens";
import { ActionButton } from "./ActionButton";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { FooterHeightContext } from "./ScreenFooter";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** A change of screen within this time may be part of the action that caused the notice. */
const MIN_DURATION_MS = 1000;

const renderCloseIcon = () => <AppIcon icon={X} color="background" size={18} />;

function getNoticeMessage(notice: Notice, translate: Translate): string {
  switch (notice.kind) {
    case "duplicatesSkipped":
    case "batchLimitReached":
    case "sourcesRestored":
    case "stillUnreadable":
      return translate(`notices.${notice.kind}`, {
        count: notice.count,
        limit: FREE_VIDEO_LIMIT,
      });
    case "runLimited":
      return translate("notices.runLimited", { limit: FREE_VIDEO_LIMIT });
    case "importFailed":
      return translate(`errors.picker.${notice.errorCode}`);
    case "shareFailed":
      return translate(`notices.shareFailed.${notice.errorCode}`);
    case "proRevoked":
    case "storageWriteFailed":
      return translate(`notices.${notice.kind}`);
  }
}

interface ToastProps {
  notice: Notice;
  isVisible: boolean;
  footerHeight: number;
}

function Toast({ notice, isVisible, footerHeight }: ToastProps) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { translate } = useTranslator();
  const dismissNotice = useNotices((state) => state.dismissNotice);
  const message = getNoticeMessage(notice, translate);
  useAnnouncement(message);

  const isUpsell =
    notice.kind === "batchLimitReached" || notice.kind === "runLimited";

  useEffect(() => {
    const shownAtMs = Date.now();
    return navigation.addListener("state", () => {
      if (isVisible && Date.now() - shownAtMs >= MIN_DURATION_MS) {
        dismissNotice();
      }
    });
  }, [dismissNotice, isVisible, navigation]);

  function handleUpgrade() {
    dismissNotice();
    navigation.navigate("Upgrade");
  }

  return (
    <Snackbar
      testID="toast"
      visible={isVisible}
      duration={
        notice.kind === "duplicatesSkipped"
          ? SHORT_DURATION_MS
          : LONG_DURATION_MS
      }
      icon={renderCloseIcon}
      iconAccessibilityLabel={translate("common.dismiss")}
      onIconPress={dismissNotice}
      onDismiss={dismissNotice}
      elevation={0}
      wrapperStyle={{ paddingBottom: Math.max(footerHeight, insets.bottom) }}
      style={styles.toast}
    >
      <AppText color="background">{message}</AppText>
      {/* Paper's own action, beside the text, would leave it a third of a small screen. */}
      {isUpsell && (
        <ActionButton
          isCompact
          icon={Crown}
          label={translate("common.goPro")}
          onPress={handleUpgrade}
          style={styles.action}
        />
      )}
    </Snackbar>
  );
}

interface ToastHostProps {
  children: ReactNode;
}

/** Shows the notice store's first notice over `children`, above the focused screen's footer. */
export function ToastHost({ children }: ToastHostProps) {
  const notice = useNotices((state) => state.notices[0]);
  const [footerHeight, setFooterHeight] = useState(0);
  // A dismissed notice stays for the fade-out, and a new key restarts the Snackbar's timer.
  const [latest, setLatest] = useState({ notice, key: 0 });
  if (notice && notice !== latest.notice) {
    setLatest({ notice, key: latest.key + 1 });
  }

  return (
    <FooterHeightContext value={setFooterHeight}>
      {children}
      {latest.notice && (
        <Toast
          key={latest.key}
          notice={latest.notice}
          isVisible={notice !== undefined}
          footerHeight={footerHeight}
        />
      )}
    </FooterHeightContext>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.control },
  action: { alignSelf: "flex-start", marginTop: SPACING.sm },
});
