/** The Chinese counterpart of English messages: the same keys, less the singular forms. */
type ChineseMessages<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

/** Declares one area's messages. A key that is missing from either language is a type error. */
export function defineMessages<const English>(messages: {
  en: English;
  zh: NoInfer<ChineseMessages<English>>;
}): typeof messages {
  return messages;
}
