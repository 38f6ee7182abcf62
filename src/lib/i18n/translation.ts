import type { en } from './en';

type WithAnyTexts<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : WithAnyTexts<Resource[Key]>;
};

/** A section in another language. It must have exactly the keys of the English section. */
export type Translation<Section extends keyof typeof en> = WithAnyTexts<(typeof en)[Section]>;

export type Language = 'en' | 'sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
