import CircleAlert from "lucide-react-native/icons/circle-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { FieldMessage } from "../../components/FieldMessage";
import { isTargetUnreachable } from "../../domain/batchEstimate";
import type { NumberFieldName } from "../../domain/numberFields";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import { MessageButton } from "./MessageButton";
import { hasFieldError } from "./NumberFieldMessage";
import type { FormSection } from "./useFormScroll";
import type { FormController } from "./useSettingsDraft";

const FIELD_SECTIONS: Record<NumberFieldName, FormSection> = {
  width: "format",
  height: "format",
  bitrateKbps: "advanced",
  targetSizeMB: "advanced",
  trimStart: "trim",
  trimEnd: "trim",
};

interface EstimateSummaryProps {
  controller: FormController;
  onShowSection: (section: FormSection) => void;
}

/** The sizes before and after, and what needs attention elsewhere in the form. */
export function EstimateSummary({
  controller,
  onShowSection,
}: EstimateSummaryProps) {
  const { translate, formatBytes } = useTranslator();
  const { estimate } = controller;
  const { plannedCount, sourceBytes, estimatedBytes, limitBytes } = estimate;
  const tooSmallCount = estimate.targetTooSmallNames.length;
  const outsideTrimCount = estimate.outsideTrimNames.length;
  const [invalidField] = controller.invalidFields;

  if (invalidField !== undefined) {
    return (
      <MessageButton
        icon={CircleAlert}
        color={
          hasFieldError(controller, invalidField) ? "error" : "textSecondary"
        }
        message={translate("configure.footer.invalidField", {
          name: translate(`configure.fieldNames.${invalidField}`),
        })}
        onPress={() => onShowSection(FIELD_SECTIONS[invalidField])}
      />
    );
  }
  if (plannedCount + tooSmallCount + outsideTrimCount === 0) {
    return <FieldMessage message={translate("configure.footer.empty")} />;
  }

  return (
    <>
      {tooSmallCount > 0 && (
        <MessageButton
          icon={isTargetUnreachable(estimate) ? CircleAlert : TriangleAlert}
          color={isTargetUnreachable(estimate) ? "error" : "warning"}
          message={translate("configure.footer.targetTooSmall", {
            count: tooSmallCount,
          })}
          onPress={() => onShowSection("advanced")}
        />
      )}
      {outsideTrimCount > 0 && (
        <MessageButton
          icon={TriangleAlert}
          color="warning"
          message={translate("configure.footer.outsideTrim", {
            count: outsideTrimCount,
          })}
          onPress={() => onShowSection("trim")}
        />
      )}
      {plannedCount > 0 && (
        <View accessible style={styles.sizes}>
          <AppText variant="caption" color="textSecondary" isTabular>
            {translate("configure.footer.source", {
              count: plannedCount,
              size: formatBytes(sourceBytes),
            })}
          </AppText>
          <AppText
            variant="captionStrong"
            color={estimatedBytes < sourceBytes ? "primary" : "warning"}
            isTabular
          >
            {translate(
              `configure.footer.${limitBytes === null ? "estimate" : "limit"}`,
              { size: formatBytes(limitBytes ?? estimatedBytes) },
            )}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sizes: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
