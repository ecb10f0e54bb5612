import { useMemo, type ReactNode } from "react";

import { useDevice, usePreferences } from "../hooks/useStores";
import { TranslatorContext } from "../hooks/useTranslator";
import { resolveLanguage } from "../i18n/resolveLanguage";
import { createTranslator } from "../i18n/translator";

interface TranslatorProviderProps {
  children: ReactNode;
}

export function TranslatorProvider({ children }: TranslatorProviderProps) {
  const preference = usePreferences((state) => state.preferences.language);
  const language = useDevice((state) =>
    resolveLanguage(preference, state.locales),
  );
  const translator = useMemo(() => createTranslator(language), [language]);

  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
