import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { PlatformSignIn } from '../../ports/index.ts';
import type { GoogleClients } from '../settings.ts';

export function createGoogleSignIn({ webClientId, iosClientId }: GoogleClients): PlatformSignIn {
  return {
    provider: 'google',

    async isAvailable() {
      if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return false;
      // It rejects on a phone without Play services.
      return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false);
    },

    async signIn() {
      GoogleSignin.configure({ webClientId, iosClientId });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // The app's own session takes over. Left signed in, Google would choose this account for the next user too.
      await GoogleSignin.signOut();
      if (!response.data.idToken) throw new Error('Google returned no identity token');
      return { provider: 'google', idToken: response.data.idToken };
    },

    Button: ({ onPress, dark }) => (
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        color={dark ? 'dark' : 'light'}
        onPress={onPress}
        style={{ width: '100%' }}
      />
    ),
  };
}
