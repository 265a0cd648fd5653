import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import {
  ArchiveError,
  type ArchiveProgress,
  useData,
  useSession,
  useStanding,
  useSyncStatus,
} from '../../data/index.ts';
import { usePorts } from '../../ports/context.ts';
import { Card, Divider, type Glyph, ListRow, Section, useConfirm, useToast } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

type OnProgress = (progress: ArchiveProgress) => void;

function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(2)} GB`;
  return bytes >= 1e6 ? `${(bytes / 1e6).toFixed(1)} MB` : `${Math.ceil(bytes / 1e3)} KB`;
}

export function DataSection(): ReactElement {
  const t = useStrings();
  const toast = useToast();
  const confirm = useConfirm();
  const { archive } = useData();
  const { documentPicker, share } = usePorts();
  const { account } = useStanding();

  async function exportNotebook(onProgress: OnProgress): Promise<void> {
    const { file, questions, papers, others, missingFiles } = await archive.export(onProgress);
    if (questions + papers + others === 0) return toast({ message: t('nothingToExport') });
    const incomplete = {
      title: t('missingTitle', { count: missingFiles }),
      body: t('missingBody'),
      confirmLabel: t('exportAnyway'),
    };
    if (missingFiles === 0 || (await confirm(incomplete))) await share.file(file);
  }

  async function importNotebook(onProgress: OnProgress): Promise<void> {
    const uri = await documentPicker.pick('zip');
    if (!uri) return;
    try {
      const { questions, papers, others } = await archive.import(uri, onProgress);
      toast({
        message: questions + papers + others > 0 ? t('imported', { questions, papers, others }) : t('nothingNew'),
      });
    } catch (error) {
      if (!(error instanceof ArchiveError)) throw error;
      toast({ message: t(`archive.${error.fault}`) });
    }
  }

  return (
    <Section title={t('data')}>
      <Card flush>
        <SyncRow />
        <Divider />
        {account && (
          <>
            <ListRow icon={HardDrive} label={t('storage')} value={formatBytes(account.storageBytes)} />
            <Divider />
          </>
        )}
        <TransferRow icon={Upload} label={t('export')} transfer={exportNotebook} />
        <Divider />
        <TransferRow icon={Download} label={t('import')} transfer={importNotebook} />
      </Card>
    </Section>
  );
}

function SyncRow(): ReactElement {
  const t = useStrings();
  const { sync } = useData();
  const expired = useSession() === 'expired';
  const { state, unsent, overLimit, local } = useSyncStatus();
  if (state === 'local')
    return <ListRow icon={Cloud} label={t('sync')} value={t(expired ? 'sync.paused' : 'sync.local')} />;
  const waiting = overLimit > 0 ? t('overLimit', { count: overLimit }) : t('unsent', { count: unsent });
  const cause = state === 'synced' ? '' : `${t(`sync.${state}`)} · `;
  return (
    <ListRow
      icon={Cloud}
      label={t('sync')}
      {...(unsent === 0
        ? { value: t(`sync.${state}`), detail: local > 0 ? t('local', { count: local }) : undefined }
        : { detail: `${cause}${waiting}` })}
      trailing={null}
      onPress={() => sync.now()}
    />
  );
}

interface TransferRowProps {
  icon: Glyph;
  label: string;
  transfer(onProgress: OnProgress): Promise<void>;
}

function TransferRow({ icon, label, transfer }: TransferRowProps): ReactElement {
  const t = useStrings();
  const [progress, setProgress] = useState<string>();
  const show: OnProgress = ({ stage, done, total }) =>
    setProgress(t(`progress.${stage}`, { done, total, percent: done && Math.floor((100 * done) / total) }));
  const start = (): Promise<void> => transfer(show).finally(() => setProgress(undefined));
  return <ListRow icon={icon} label={label} detail={progress} onPress={start} />;
}
