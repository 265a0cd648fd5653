import { AppleButton, appleAuth } from '@invertase/react-native-apple-authentication';
import { MAX } from '@notebook/domain';
import type { PlatformSignIn } from '../../ports/index.ts';

export const appleSignIn: PlatformSignIn = {
  provider: 'apple',
  isAvailable: async () => appleAuth.isSupported,

  async signIn() {
    try {
      // The library makes a random nonce, gives Apple its SHA-256 and returns the nonce itself.
      const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME],
      });
      if (!identityToken || !authorizationCode) throw new Error('Apple returned no identity token');
      // Apple gives the name at the first sign-in only.
      const displayName = (fullName?.nickname || fullName?.givenName || '').slice(0, MAX.nameLength);
      return { provider: 'apple', idToken: identityToken, nonce, authorizationCode, displayName };
    } catch (error) {
      if ((error as { code?: string }).code === appleAuth.Error.CANCELED) return null;
      throw error;
    }
  },

  Button: ({ onPress, dark }) => (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={dark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={12}
      onPress={onPress}
      style={{ width: '100%', height: 48 }}
    />
  ),
};
