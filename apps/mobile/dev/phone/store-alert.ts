import { Alert } from 'react-native';
import type { SheetChoice, StoreSheet } from '../local-purchases.ts';

/** Android shows the first three buttons, and a tap outside cancels. */
export function showStoreAlert({ title, text, choices }: StoreSheet): Promise<SheetChoice> {
  return new Promise((resolve) => {
    const buttons = Object.entries(choices).map(([choice, label]) => ({
      text: label,
      onPress: () => resolve(choice as SheetChoice),
    }));
    Alert.alert(title, text, buttons, { cancelable: true, onDismiss: () => resolve('cancel') });
  });
}
