import { type ImportedDocument, MAX, type MediaKey } from '@notebook/domain';
import { FlashList } from '@shopify/flash-list';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useData } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useStepBack } from '../../navigation/use-step-back.ts';
import { StoredImage } from '../../pictures/index.ts';
import {
  Banner,
  Button,
  EmptyState,
  FailedState,
  LoadingState,
  layout,
  ProgressBar,
  Row,
  radius,
  Screen,
  space,
  Text,
  Tick,
  Touchable,
  themedStyles,
  toggled,
} from '../../ui/index.ts';
import { usePdfStrings } from './pdf-strings.ts';
import { usePdfPages } from './use-pdf-pages.ts';

interface PdfStepProps {
  uri: string;
  /** How many pages may be chosen. */
  room: number;
  onPages(uris: string[]): Promise<void>;
  onBack(): void;
}

export function PdfStep({ uri, room: roomNow, onPages, onBack }: PdfStepProps): ReactElement {
  // The chosen pages use the room up while they are being added.
  const [room] = useState(roomNow);
  const t = usePdfStrings();
  const common = useCommonStrings();
  const { document, failure, error, retry } = usePdfPages(uri);
  useStepBack(onBack);
  const fault = failure && t(`failure.${failure}`, { pages: MAX.pages, megabytes: MAX.pdfBytes / 2 ** 20 });
  if (document?.pages.length) return <PageChooser {...{ document, fault, room, onPages }} />;
  return (
    <Screen title={t('title')}>
      {fault ? (
        <EmptyState
          icon={FileX}
          title={t('refused')}
          body={fault}
          action={{ label: common('back'), onPress: onBack }}
        />
      ) : error ? (
        <FailedState error={error} onRetry={retry} />
      ) : (
        <LoadingState label={t(document ? 'opening' : 'sending')} />
      )}
    </Screen>
  );
}

interface PageChooserProps extends Pick<PdfStepProps, 'room' | 'onPages'> {
  document: ImportedDocument;
  /** Why later pages are missing. */
  fault: string | null;
}

function PageChooser({ document: { status, pages, pageCount }, fault, room, onPages }: PageChooserProps): ReactElement {
  const t = usePdfStrings();
  const styles = useStyles();
  const { media } = useData();
  const keys = pages.map(({ imageKey }) => imageKey);
  const [ticked, setTicked] = useState(() => new Set<MediaKey>(pageCount === 1 ? keys : []));
  const chosen = keys.filter((key) => ticked.has(key));
  const all = chosen.length === keys.length;
  const tickAll = { label: t(all ? 'clear' : 'all'), onPress: () => setTicked(new Set(all ? [] : keys)) };
  const drawn = { done: pages.length, total: pageCount };
  const warning = chosen.length > room ? t('room', { count: room }) : fault;
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<Button kind="quiet" disabled={status === 'rendering'} {...tickAll} />}
      footer={
        <>
          {status === 'rendering' && <ProgressBar label={t('drawn', drawn)} {...drawn} />}
          {warning ? <Banner icon={FileX} message={warning} /> : null}
          <Button
            label={t(chosen.length > 0 ? 'add' : 'none', { count: chosen.length })}
            disabled={chosen.length === 0 || chosen.length > room}
            onPress={async () => onPages(await Promise.all(chosen.map((key) => media.uri(key))))}
          />
        </>
      }
    >
      <FlashList
        data={pages}
        numColumns={2}
        keyExtractor={({ imageKey }) => imageKey}
        contentContainerStyle={styles.grid}
        renderItem={({ item: { imageKey, thumbnailKey }, index }) => {
          const label = t('page', { number: index + 1 });
          const on = ticked.has(imageKey);
          return (
            <Touchable
              role="checkbox"
              aria-label={label}
              aria-checked={on}
              onPress={() => setTicked((before) => toggled(before, imageKey))}
              style={styles.tile}
            >
              <StoredImage mediaKey={thumbnailKey} label={label} style={[styles.page, on && styles.on]} />
              <Row style={layout.centre}>
                <Tick on={on} />
                <Text variant="small" tabular>
                  {index + 1}
                </Text>
              </Row>
            </Touchable>
          );
        }}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { padding: space.sm },
  tile: { gap: space.sm, padding: space.sm },
  page: { aspectRatio: Math.SQRT1_2, borderColor: colors.line, borderRadius: radius.sm, borderWidth: 3, width: '100%' },
  on: { borderColor: colors.accent },
}));
