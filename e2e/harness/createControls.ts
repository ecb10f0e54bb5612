import type { Locator, Page } from "playwright-core";

import type { Translate } from "../../src/i18n/catalog";
import { createTranslator } from "../../src/i18n/translator";
import type { Language } from "../../src/types/preferences";

type Message = Parameters<Translate>;

/** Finds elements by translation key, so that a script works in every language. */
export function createControls(page: Page, language: Language) {
  const { translate } = createTranslator(language);

  /** The last visible element with this exact text or label. Dialogs and menus come last. */
  function findText(text: string): Locator {
    return page
      .getByLabel(text, { exact: true })
      .or(page.getByText(text, { exact: true }))
      .filter({ visible: true })
      .last();
  }

  const find = (...message: Message) => findText(translate(...message));

  return {
    page,
    translate,
    findText,
    find,
    findField: (...message: Message) =>
      page.getByRole("textbox", { name: translate(...message) }).last(),
    press: (...message: Message) => find(...message).click(),
    /** Opens Video Detail from a row of Home or Results. */
    pressRow: (videoName: string) => findText(videoName).click(),
    scrollTo: (...message: Message) =>
      find(...message).evaluate((element) =>
        element.scrollIntoView({ block: "start" }),
      ),
  };
}
