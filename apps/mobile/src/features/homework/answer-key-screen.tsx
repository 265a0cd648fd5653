import { MAX } from '@notebook/domain';
import { parseAnswerKey } from '@notebook/marking';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useData, useGrade } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { useStepBack } from '../../navigation/use-step-back.ts';
import { usePorts } from '../../ports/context.ts';
import {
  Button,
  ChoiceChips,
  Field,
  SchemeContext,
  Screen,
  TARGET_SIZE,
  Text,
  useAction,
  useChoice,
  useDiscardGuard,
  useToast,
} from '../../ui/index.ts';
import { CameraScreen } from '../scanner/camera-screen.tsx';
import { type NumberedItem, numberItems } from './items.ts';
import { KeyPreview } from './key-preview.tsx';
import { countMarkedByKey, keyFit } from './keys.ts';
import { useStrings } from './strings.ts';
import { useChangeGrade } from './use-change-grade.ts';

export function AnswerKeyScreen({ route }: ScreenProps<'AnswerKey'>): ReactElement {
  const { captureId } = route.params;
  const t = useStrings();
  const toast = useToast();
  const choose = useChoice();
  const navigator = useNavigator();
  const { grades } = useData();
  const { images } = usePorts();
  const { result } = useGrade(captureId);
  const items = useMemo(() => numberItems(result?.items ?? []), [result]);
  const [typed, setTyped] = useState<string | null>(null);
  const [atCamera, setAtCamera] = useState(false);
  const applied = result?.answerKey?.text ?? '';
  const text = typed ?? applied;

  const photo = useAction(async (uri: string) => {
    setAtCamera(false);
    const read = await grades.readKeyPhoto(captureId, (await images.compress(uri)).uri);
    if (!navigator.isFocused()) return;
    if (parseAnswerKey(read).length === 0) return toast({ message: t('key.unreadable') });
    const question = { title: t('keyBeside'), confirmLabel: t('keyAdd'), otherLabel: t('keyReplace') };
    const choice = text.trim() ? await choose(question) : 'other';
    if (choice) setTyped(choice === 'confirm' ? `${text}\n${read}`.slice(0, MAX.textLength) : read);
  });

  if (atCamera) return <KeyCamera onPhoto={photo.run} onBack={() => setAtCamera(false)} />;
  return (
    <KeyForm
      {...{ captureId, items, text }}
      unsaved={text !== applied}
      reading={photo.busy}
      onType={setTyped}
      onPhotograph={() => setAtCamera(!photo.busy)}
    />
  );
}

function KeyCamera({ onPhoto, onBack }: { onPhoto(uri: string): void; onBack(): void }): ReactElement {
  const t = useStrings();
  useStepBack(onBack);
  return (
    <SchemeContext value="dark">
      <CameraScreen title={t('keyPhoto')} room={1} onPhotos={async ([uri]) => onPhoto(uri!)} />
    </SchemeContext>
  );
}

interface KeyFormProps {
  captureId: string;
  items: readonly NumberedItem[];
  text: string;
  unsaved: boolean;
  /** A photo is on its way into the field. */
  reading: boolean;
  onType(text: string): void;
  onPhotograph(): void;
}

function KeyForm({ captureId, items, text, unsaved, reading, onType, onPhotograph }: KeyFormProps): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const navigator = useNavigator();
  const change = useChangeGrade(captureId);
  const release = useDiscardGuard(unsaved);
  const [refused, setRefused] = useState(false);
  const [section, setSection] = useState('');
  const settled = useDeferredValue(text);
  const fit = useMemo(() => keyFit(items, settled, section, language), [items, settled, section, language]);

  async function apply(): Promise<void> {
    const latest = keyFit(items, text, section, language);
    if (latest.kind !== 'fits') return setRefused(true);
    await change({ kind: 'key', text: latest.text }, t('key.applied', { count: countMarkedByKey(latest.answered) }));
    release();
    navigator.goBack();
  }

  const { kind, answers, sections } = fit;
  return (
    <Screen
      title={t('key')}
      footer={<Button label={t('keyApply')} disabled={!text.trim() || reading} onPress={apply} />}
    >
      <Button
        kind="secondary"
        icon={Camera}
        label={t(reading ? 'key.reading' : 'keyPhoto')}
        busy={reading}
        onPress={onPhotograph}
      />
      <Field
        multiline
        label={t('keyField')}
        placeholder={t('keyExample')}
        value={text}
        readOnly={reading}
        maxLength={MAX.textLength}
        autoCapitalize="none"
        autoCorrect={false}
        error={refused && kind !== 'fits' ? t(`fit.${kind}`, { answers, items: items.length }) : null}
        onChangeText={onType}
        style={{ height: 3 * TARGET_SIZE }}
      />
      {sections.length > 0 ? (
        <ChoiceChips
          label={t('keySection')}
          options={sections}
          labelOf={(each) => t('section', { section: each })}
          value={section}
          onChange={(each) => setSection(each)}
        />
      ) : (
        <Text variant="small" tone="muted">
          {t('keyHint')}
        </Text>
      )}
      {kind === 'fits' && <KeyPreview {...fit} />}
    </Screen>
  );
}
