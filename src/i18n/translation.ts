/** The English section's keys, for a language that has both a singular and a plural. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

/** The same for a language with one form for every count, which takes only the `_other` keys. */
export type TranslationWithoutPlurals<English> = {
  [Key in Exclude<keyof English, `${string}_one`>]: English[Key] extends string
    ? string
    : TranslationWithoutPlurals<English[Key]>;
};
