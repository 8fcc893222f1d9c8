export type Language = 'ko' | 'en';

export type LocalizedText = Record<Language, string>;
