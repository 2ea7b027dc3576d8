test('plurals are right on an engine with no Intl.PluralRules, as Hermes is', async () => {
  delete Intl.PluralRules;
  require('@/lib/i18n');
  const i18next = require('i18next');
  for (const language of ['pl', 'ar'])
    i18next.addResourceBundle(
      language,
      'translation',
      require(`@estate/contract/src/wording/${language}`)[language],
    );
  const comments = (...counts) => counts.map((count) => i18next.t('feed.commentCount', { count }));

  await i18next.changeLanguage('pl');
  expect(comments(1, 22, 5)).toEqual(['1 komentarz', '22 komentarze', '5 komentarzy']);
  await i18next.changeLanguage('ar');
  expect(comments(2, 3)).toEqual(['تعليقان', '\u200f\u20683\u2069 تعليقات']);
});
