declare module 'intl-pluralrules';
declare module 'react-native-get-random-values';
