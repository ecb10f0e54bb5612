import { Fragment } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { TextField } from "../../components/TextField";
import {
  NUMBER_FIELD_RULES,
  type NumberFieldName,
} from "../../domain/numberFields";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import { hasFieldError, NumberFieldMessage } from "./NumberFieldMessage";
import type { FormController } from "./useSettingsDraft";

/** At a font scale of 1. Narrower fields are stacked instead. */
const MIN_FIELD_WIDTH = 112;

interface NumberFieldRowProps {
  controller: FormController;
  names: readonly NumberFieldName[];
  /** Shown between the fields. */
  separator?: string;
  isDisabled?: boolean;
}

export function NumberFieldRow({
  controller,
  names,
  separator,
  isDisabled = false,
}: NumberFieldRowProps) {
  const { translate } = useTranslator();
  const { fontScale } = useWindowDimensions();

  return (
    <>
      <View style={styles.row}>
        {names.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && separator !== undefined && (
              <AppText aria-hidden variant="caption">
                {separator}
              </AppText>
            )}
            <View
              style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
            >
              <TextField
                accessibilityLabel={translate(`configure.fieldNames.${name}`)}
                suffix={translate(`configure.fieldUnits.${name}`)}
                hasError={hasFieldError(controller, name)}
                inputMode={
                  NUMBER_FIELD_RULES[name].isInteger ? "numeric" : "decimal"
                }
                // Adds a button above the iOS keypad, which has no return key.
                inputAccessoryViewButtonLabel={translate("configure.done")}
                readOnly={isDisabled}
                selectTextOnFocus
                value={controller.texts[name]}
                onChangeText={(text) => controller.changeText(name, text)}
                onFocus={() => controller.startEditing(name)}
                onBlur={() => controller.endEditing(name)}
              />
            </View>
          </Fragment>
        ))}
      </View>
      {names.map((name) => (
        <NumberFieldMessage key={name} controller={controller} name={name} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
