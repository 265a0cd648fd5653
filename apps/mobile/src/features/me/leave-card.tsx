import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useData, useSession, useStanding } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Card, Divider, ListRow, useConfirm, useToast } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

export function ClearGuestCard(): ReactElement {
  const t = useStrings();
  const confirm = useConfirm();
  const { session } = useData();
  async function clear(): Promise<void> {
    const question = { title: t('clearTitle'), body: t('clearBody'), confirmLabel: t('clearConfirm') };
    if (await confirm({ ...question, danger: true })) await session.signOut();
  }
  return (
    <Card flush>
      <ListRow icon={Trash} label={t('clear')} danger trailing={null} onPress={clear} />
    </Card>
  );
}

/** The two ways out of an account. Both clear the phone. */
export function LeaveCard(): ReactElement {
  const t = useStrings();
  const toast = useToast();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const { session } = useData();
  const expired = useSession() === 'expired';
  const renewing = useStanding().account?.entitlement.willRenew;

  async function signOut(): Promise<void> {
    const unsent = await session.atStake();
    const question =
      unsent > 0
        ? { title: t('unsentTitle', { count: unsent }), body: t('unsentBody'), confirmLabel: t('signOutAnyway') }
        : { title: t('signOutTitle'), body: t('signOutBody'), confirmLabel: t('signOut') };
    if (await confirm({ ...question, danger: unsent > 0 })) await session.signOut();
  }

  async function deleteAccount(): Promise<void> {
    if (expired) {
      toast({ message: t('deleteNeedsSignIn') });
      return navigator.navigate('SignIn');
    }
    const body = renewing ? `${t('deleteBody')}\n\n${t('deleteRenewing')}` : t('deleteBody');
    if (!(await confirm({ title: t('deleteTitle'), body, confirmLabel: t('deleteConfirm'), danger: true }))) return;
    await session.deleteAccount();
  }

  return (
    <Card flush>
      <ListRow icon={LogOut} label={t('signOut')} trailing={null} onPress={signOut} />
      <Divider />
      <ListRow icon={UserRoundX} label={t('deleteAccount')} danger trailing={null} onPress={deleteAccount} />
    </Card>
  );
}
