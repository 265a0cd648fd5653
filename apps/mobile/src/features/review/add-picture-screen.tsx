import { ADDED_PHOTO_NAME, type Crop, MAX, type MediaKey, mediaKey, WHOLE_BOX, WHOLE_FRAME } from '@notebook/domain';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type CaptureView, newId, useCapture, useData, useDrafts, useStanding } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { useStepBack } from '../../navigation/use-step-back.ts';
import { StoredImage } from '../../pictures/index.ts';
import { usePorts } from '../../ports/context.ts';
import { LoadingState, SchemeContext, Screen, Text, Tool, useDiscardGuard, useMayDiscard } from '../../ui/index.ts';
import { CropEditor, CropFooter } from '../crop/crop-editor.tsx';
import { useCropStrings } from '../crop/strings.ts';
import { usePieceStrings } from '../question/piece-strings.ts';
import { CameraScreen } from '../scanner/camera-screen.tsx';
import { type Adding, addPictures, type Page } from './add-pictures.ts';
import { WithTarget } from './with-target.tsx';

const UNBOXED: Crop = { corners: WHOLE_FRAME, rotation: 0, boxes: [] };

/** Boxes or photographs a piece or a worked answer. */
export function AddPictureScreen({ route }: ScreenProps<'AddPicture'>): ReactElement {
  const { target, role } = route.params;
  return (
    <SchemeContext value="dark">
      <WithTarget target={target} outlastsDelete>
        {(editable) => <Steps {...editable} role={role} />}
      </WithTarget>
    </SchemeContext>
  );
}

function pagesOf(capture: CaptureView | null): Page[] {
  if (!capture) return [];
  return capture.photos.map(({ id, imageKey, size }) => {
    const page = capture.pages.find((each) => each.id === id);
    return page
      ? { ...page, originalKey: page.pageKey, blankKey: page.restoredPageKey }
      : { id, originalKey: imageKey, blankKey: null, size, textHeightPx: null };
  });
}

function Steps(adding: Adding): ReactElement {
  const { question, role } = adding;
  const t = usePieceStrings();
  const { images } = usePorts();
  const { media } = useData();
  const capture = useCapture(question.captureId);
  const ownPageId = useDrafts(question.captureId)?.find(({ id }) => id === question.id)?.pageId;
  const [atCamera, setAtCamera] = useState(false);
  const [photo, setPhoto] = useState<Page | null>(null);
  const title = t(`add.${role}`);

  async function take([uri]: string[]): Promise<void> {
    const image = await images.compress(uri!);
    const id = newId();
    // It is swept once its pieces have been read.
    const originalKey = mediaKey(id, ADDED_PHOTO_NAME);
    await media.keep(image.uri, originalKey);
    setPhoto({ id, originalKey, blankKey: null, size: image.size, textHeightPx: null });
  }

  if (capture === undefined) {
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  }
  if (photo) return <Retakable {...adding} photo={photo} onCamera={() => setPhoto(null)} />;
  const pages = pagesOf(capture);
  if (atCamera || pages.length === 0) return <CameraScreen title={title} room={1} onPhotos={take} />;
  return <Boxing {...adding} pages={pages} firstPageId={ownPageId} onCamera={() => setAtCamera(true)} />;
}

function Retakable({ photo, onCamera, ...adding }: Adding & { photo: Page; onCamera(): void }): ReactElement {
  const mayDiscard = useMayDiscard(usePieceStrings()('discardPhoto'));
  async function retake(): Promise<void> {
    if (await mayDiscard()) onCamera();
  }
  useStepBack(retake);
  return <Boxing {...adding} pages={[photo]} isNewPhoto onCamera={retake} />;
}

interface BoxingProps extends Adding {
  pages: Page[];
  firstPageId?: string;
  isNewPhoto?: boolean;
  onCamera(): void;
}

function Boxing({ pages, firstPageId, isNewPhoto, onCamera, ...adding }: BoxingProps): ReactElement {
  const { question, role } = adding;
  const t = usePieceStrings();
  const cropText = useCropStrings();
  const language = useLanguage();
  const navigator = useNavigator();
  const { images } = usePorts();
  const { media, captures } = useData();
  const { premium } = useStanding();
  const [shownId, setShownId] = useState<string>();
  const [crops, setCrops] = useState<Record<MediaKey, Crop>>({});
  // The boxes use the room up while they are being added.
  const [room] = useState(MAX.pieces - (role === 'answer' ? question.answerPictures : question.pieces).length);
  const shown = pages.find(({ id }) => id === (shownId ?? firstPageId)) ?? pages[0]!;
  const index = pages.indexOf(shown);
  const boxed = pages.map((page) => {
    const crop = crops[page.originalKey] ?? UNBOXED;
    const isWhole = isNewPhoto && crop.boxes.length === 0;
    return { ...page, crop: isWhole ? { ...crop, boxes: [{ id: page.id, box: WHOLE_BOX }] } : crop };
  });
  const count = boxed.flatMap(({ crop }) => crop.boxes).length;
  const tooMany = count > room;
  // Those on a new photo go with it, and `Retakable` asks about that.
  const hasBoxes = count > 0 && !isNewPhoto;
  const release = useDiscardGuard(hasBoxes, cropText('discardBoxes'));
  const mayDiscard = useMayDiscard(cropText('discardBoxes'));

  async function photograph(): Promise<void> {
    if (!hasBoxes || (await mayDiscard())) onCamera();
  }

  async function add(): Promise<void> {
    await addPictures(adding, boxed, { images, media, captures, language });
    release();
    navigator.pop();
  }

  return (
    <Screen
      title={t(`add.${role}`)}
      scroll={false}
      footer={
        <>
          <CropFooter
            index={index}
            count={pages.length}
            onChange={(at) => setShownId(pages[at]!.id)}
            action={{ label: t('add'), disabled: count === 0 || tooMany, onPress: add }}
          />
          {isNewPhoto && role !== 'answer' && !premium && (
            <Text variant="caption" tone="muted" centred maxFontSizeMultiplier={1.3}>
              {t('usesScan')}
            </Text>
          )}
        </>
      }
    >
      <CropEditor
        photoId={shown.originalKey}
        photo={
          <StoredImage
            mediaKey={shown.originalKey}
            label={cropText('photo', { number: index + 1 })}
            style={StyleSheet.absoluteFill}
          />
        }
        size={shown.size}
        crop={crops[shown.originalKey] ?? UNBOXED}
        tasks={['boxes']}
        hint={tooMany ? t('full', { count: MAX.pieces }) : t(isNewPhoto ? 'dragOrWhole' : 'dragToBox')}
        onChange={(crop) => setCrops((before) => ({ ...before, [shown.originalKey]: crop }))}
        moreTools={<Tool icon={Camera} label={t('photograph')} onPress={photograph} />}
      />
    </Screen>
  );
}
