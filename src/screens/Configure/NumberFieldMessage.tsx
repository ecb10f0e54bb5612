import { FieldError } from "../../components/FieldError";
import { FieldMessage } from "../../components/FieldMessage";
import {
  NUMBER_FIELD_RULES,
  type NumberFieldIssue,
  type NumberFieldName,
} from "../../domain/numberFields";
import { formatTypedNumber, isAmbiguousNumber } from "../../domain/typedNumber";
import { useTranslator } from "../../hooks/useTranslator";
import type { FormController } from "./useSettingsDraft";

/** Typing a valid number passes through these, so a focused field shows them as hints. */
const INTERMEDIATE_ISSUES: NumberFieldIssue[] = [
  "empty",
  "belowMinimum",
  "notAfterStart",
];

export function hasFieldError(
  { fields, focusedField }: FormController,
  name: NumberFieldName,
): boolean {
  const { issue } = fields[name];
  return (
    issue !== null &&
    !(focusedField === name && INTERMEDIATE_ISSUES.includes(issue))
  );
}

interface NumberFieldMessageProps {
  controller: FormController;
  name: NumberFieldName;
}

/** The field's issue, or how an ambiguous number was read. */
export function NumberFieldMessage({
  controller,
  name,
}: NumberFieldMessageProps) {
  const { translate, language } = useTranslator();
  const { min, max, isInteger } = NUMBER_FIELD_RULES[name];
  const { value, issue } = controller.fields[name];
  const text = controller.texts[name];

  if (issue !== null) {
    const Message = hasFieldError(controller, name) ? FieldError : FieldMessage;
    return (
      <Message
        message={translate(`configure.fieldIssues.${issue}`, { min, max })}
      />
    );
  }
  if (value === null || isInteger || !isAmbiguousNumber(text)) {
    return null;
  }
  const plainText = formatTypedNumber(value, language);
  return (
    plainText !== text && (
      <FieldMessage
        color="warning"
        message={translate("configure.readAs", { value: plainText })}
      />
    )
  );
}
