// Hermes has no Intl.PluralRules, and i18next would then know only one and many.
import 'intl-pluralrules';
