import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useData, useSession, useStanding } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Card, Divider, ListRow, useConfirm, useToast } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** The two ways out of an account. Both clear the phone. */
export function LeaveCard(): ReactElement {
  const t = useStrings();
  const toast = useToast();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const { api, session, sync } = useData();
  const expired = useSession() === 'expired';
  const renewing = useStanding().account?.entitlement.willRenew;

  async function signOut(): Promise<void> {
    const { unsent } = sync.status.value.unsent > 0 ? await sync.now({ endUndo: true }) : sync.status.value;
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
    await api.deleteAccount();
    await session.wipe();
    toast({ message: t('deleted') });
  }

  return (
    <Card flush>
      <ListRow icon={LogOut} label={t('signOut')} trailing={null} onPress={signOut} />
      <Divider />
      <ListRow icon={UserRoundX} label={t('deleteAccount')} danger trailing={null} onPress={deleteAccount} />
    </Card>
  );
}
