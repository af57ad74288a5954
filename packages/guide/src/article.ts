export type Bilingual<T = string> = { pt: T; en: T };

export type Article = {
  /** The one instruction shown above a category's map. */
  tip: Bilingual;
  /** Plain Markdown. A numbered list is drawn as the steps and a quotation as the "never" box. */
  body: Bilingual;
};
