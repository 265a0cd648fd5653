import { type Crop, WHOLE_FRAME } from '@notebook/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { newId, useData, useStanding } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { StoredImage } from '../../pictures/index.ts';
import { SchemeContext, Screen, Text, useDiscardGuard } from '../../ui/index.ts';
import { CropEditor, CropFooter } from './crop-editor.tsx';
import { useCropStrings } from './strings.ts';

/** Boxes questions on pages that the server has restored already, which costs no scan. */
export function BoxQuestionsScreen({ route }: ScreenProps<'BoxQuestions'>): ReactElement {
  const { pages, startAt = 0, replacesCaptureId } = route.params;
  const t = useCropStrings();
  const language = useLanguage();
  const navigator = useNavigator();
  const { captures } = useData();
  const { left, premium } = useStanding();
  const [captureId] = useState(newId);
  const [index, setIndex] = useState(startAt);
  const [firstCrops] = useState(() =>
    pages.map(
      ({ rotation = 0, boxes = [] }): Crop => ({
        corners: WHOLE_FRAME,
        rotation,
        boxes: boxes.map((box) => ({ id: newId(), box })),
      }),
    ),
  );
  const [crops, setCrops] = useState(firstCrops);
  const release = useDiscardGuard(crops !== firstCrops, t('discardBoxes'));
  const page = pages[index]!;

  async function confirm(): Promise<void> {
    if (left.questions === 0) return navigator.navigate('Paywall', { reason: 'questions' });
    const all = pages.map(({ pageKey, size }, at) => ({ pageKey, size, crop: crops[at]! }));
    const boxed = all.filter(({ crop }) => crop.boxes.length > 0);
    const chosen = boxed.length > 0 ? boxed : [all[index]!];
    await captures.submit({
      id: captureId,
      mode: 'mistake',
      language,
      // The capture that is replaced goes, so none of its pages may be left behind.
      photos: replacesCaptureId ? all : chosen,
      replaces: replacesCaptureId,
    });
    release();
    if (replacesCaptureId) navigator.popTo('Capture', { captureId });
    else navigator.replace('Capture', { captureId });
  }

  return (
    <SchemeContext value="dark">
      <Screen
        title={t('boxTitle')}
        scroll={false}
        footer={
          <>
            <CropFooter
              index={index}
              count={pages.length}
              onChange={setIndex}
              action={{ label: t('confirm'), onPress: confirm }}
            />
            {!premium && (
              <Text variant="caption" tone="muted" centred maxFontSizeMultiplier={1.3}>
                {t('free')}
              </Text>
            )}
          </>
        }
      >
        <CropEditor
          photoId={page.pageKey}
          photo={
            <StoredImage
              mediaKey={page.pageKey}
              label={t('photo', { number: index + 1 })}
              style={StyleSheet.absoluteFill}
            />
          }
          size={page.size}
          crop={crops[index]!}
          tasks={['boxes']}
          onChange={(crop) => setCrops((before) => before.map((each, at) => (at === index ? crop : each)))}
        />
      </Screen>
    </SchemeContext>
  );
}
