import { type GradeItem, MAX, mediaKey } from '@notebook/domain';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { newId, useData } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { useStepBack } from '../../navigation/use-step-back.ts';
import { usePorts } from '../../ports/context.ts';
import { MathText } from '../../typeset/index.ts';
import {
  Button,
  Card,
  Field,
  layout,
  Row,
  SchemeContext,
  Screen,
  Section,
  TARGET_SIZE,
  Text,
  useDiscardGuard,
} from '../../ui/index.ts';
import { CameraScreen } from '../scanner/camera-screen.tsx';
import { ItemVerdict } from './item-verdict.tsx';
import { keyFit, numberOf } from './items.ts';
import { useStrings } from './strings.ts';
import { useGrade } from './use-grade.ts';

const EXAMPLE = '1-5 ABCDA\n6. 3/4\n7. (1) 12  (2) 30';

export function AnswerKeyScreen({ route }: ScreenProps<'AnswerKey'>): ReactElement {
  const { captureId } = route.params;
  const navigator = useNavigator();
  const { media } = useData();
  const { images } = usePorts();
  const { query, applyKey } = useGrade(captureId);
  const [typed, setTyped] = useState<string | null>(null);
  const [atCamera, setAtCamera] = useState(false);
  const applied = query.data?.answerKey?.text ?? '';
  const text = typed ?? applied;

  async function applyPhoto(uri: string): Promise<void> {
    const imageKey = mediaKey(captureId, `key-${newId()}`);
    await media.keep((await images.compress(uri)).uri, imageKey);
    await media.upload(imageKey);
    await applyKey({ imageKey });
    navigator.pop();
  }

  if (atCamera) return <KeyCamera onPhoto={applyPhoto} onBack={() => setAtCamera(false)} />;
  return (
    <KeyForm
      items={query.data?.items}
      text={text}
      unsaved={text !== applied}
      onType={setTyped}
      onApply={() => applyKey({ text })}
      onPhotograph={() => setAtCamera(true)}
    />
  );
}

function KeyCamera({ onPhoto, onBack }: { onPhoto(uri: string): Promise<void>; onBack(): void }): ReactElement {
  const t = useStrings();
  useStepBack(onBack);
  return (
    <SchemeContext value="dark">
      <CameraScreen title={t('keyPhoto')} room={1} onPhotos={([uri]) => onPhoto(uri!)} />
    </SchemeContext>
  );
}

interface KeyFormProps {
  items: GradeItem[] | undefined;
  text: string;
  unsaved: boolean;
  onType(text: string): void;
  onApply(): Promise<unknown>;
  onPhotograph(): void;
}

function KeyForm({ items, text, unsaved, onType, onApply, onPhotograph }: KeyFormProps): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const navigator = useNavigator();
  const release = useDiscardGuard(unsaved);
  const [refused, setRefused] = useState(false);
  const settled = useDeferredValue(text);
  const { kind, answers, marked } = useMemo(() => keyFit(settled, items ?? [], language), [settled, items, language]);

  async function apply(): Promise<void> {
    if (keyFit(text, items ?? [], language).kind !== 'fits') return setRefused(true);
    await onApply();
    release();
    navigator.goBack();
  }

  return (
    <Screen title={t('key')} footer={<Button label={t('keyApply')} disabled={!text.trim()} onPress={apply} />}>
      <Button kind="secondary" icon={Camera} label={t('keyPhoto')} onPress={onPhotograph} />
      <Field
        multiline
        label={t('keyField')}
        placeholder={EXAMPLE}
        value={text}
        maxLength={MAX.textLength}
        autoCapitalize="none"
        autoCorrect={false}
        error={refused && kind !== 'fits' ? t(`fit.${kind}`, { answers, items: items?.length ?? 0 }) : null}
        onChangeText={onType}
        style={{ height: 4 * TARGET_SIZE }}
      />
      <Text variant="small" tone="muted">
        {t('keyHint')}
      </Text>
      {marked.length > 0 && (
        <Section title={t('fit.fits', { count: marked.length })}>
          <Card>
            {marked.map((item) => (
              <Row key={item.index} wrap gap="md">
                <Text variant="small" tone="muted" tabular>
                  {numberOf(item)}
                </Text>
                <MathText style={layout.grow}>{item.expected}</MathText>
                <ItemVerdict item={item} />
              </Row>
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
