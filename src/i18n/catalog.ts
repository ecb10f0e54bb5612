import type { PluralCategory } from "make-plural";

import type { en } from "./catalogs/en";

/** An object with an `other` key is one message with plural forms. */
interface PluralMessage {
  other: string;
}

type TranslatedSection<Section, Category extends PluralCategory> = {
  [Key in keyof Section]: Section[Key] extends string
    ? string
    : Section[Key] extends PluralMessage
      ? Record<Category | "other", string>
      : TranslatedSection<Section[Key], Category>;
};

/**
 * Every key of the English catalog. `Category` lists the plural forms that the
 * language requires besides "other", such as `Catalog<"one" | "few">`.
 */
export type Catalog<Category extends PluralCategory = "other"> =
  TranslatedSection<typeof en, Category>;

type MessagePath<Section> = {
  [Key in keyof Section & string]: Section[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${MessagePath<Section[Key]>}`;
}[keyof Section & string];

export type TranslationKey = MessagePath<typeof en>;

/**
 * `count` selects the plural form. A number is shown in the language's format,
 * and a string is inserted verbatim.
 */
type TranslationParams = Record<string, string | number>;

export type Translate = (
  key: TranslationKey,
  params?: TranslationParams,
) => string;
