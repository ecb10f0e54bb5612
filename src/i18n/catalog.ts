import type { PluralCategory } from "make-plural";

import type { en } from "./catalogs/en";

/** An object with an `other` key is one message with plural forms. */
interface PluralMessage {
  other: string;
}

type TranslatedSection<CatalogNode, Category extends PluralCategory> = {
  [Key in keyof CatalogNode]: CatalogNode[Key] extends string
    ? string
    : CatalogNode[Key] extends PluralMessage
      ? Record<Category | "other", string>
      : TranslatedSection<CatalogNode[Key], Category>;
};

/**
 * Every key of the English catalog. `Category` lists the plural forms that the
 * language requires besides "other", such as `Catalog<"one" | "few">`.
 */
export type Catalog<Category extends PluralCategory = "other"> =
  TranslatedSection<typeof en, Category>;

type MessagePath<CatalogNode> = {
  [Key in keyof CatalogNode & string]: CatalogNode[Key] extends
    string | PluralMessage
    ? Key
    : `${Key}.${MessagePath<CatalogNode[Key]>}`;
}[keyof CatalogNode & string];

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
