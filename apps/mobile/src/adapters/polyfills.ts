// What Hermes lacks and the app's libraries expect. An entry point imports this before anything else.
import 'react-native-get-random-values';
import 'intl-pluralrules';
