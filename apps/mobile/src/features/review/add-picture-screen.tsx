import {
  type Crop,
  changePieces,
  MAX,
  type MediaKey,
  mediaKey,
  type Size,
  UNEXAMINED,
  WHOLE_BOX,
  WHOLE_FRAME,
} from '@notebook/domain';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type CaptureView, newId, useCapture, useData, useDrafts } from '../../data/index.ts';
import { type ScreenParams, type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { useStepBack } from '../../navigation/use-step-back.ts';
import { StoredImage } from '../../pictures/index.ts';
import { usePorts } from '../../ports/context.ts';
import type { Cut } from '../../ports/index.ts';
import { LoadingState, SchemeContext, Screen, Tool } from '../../ui/index.ts';
import { CropEditor, CropFooter } from '../crop/crop-editor.tsx';
import { useCropStrings } from '../crop/strings.ts';
import { usePieceStrings } from '../question/piece-strings.ts';
import { CameraScreen } from '../scanner/camera-screen.tsx';
import { type Editable, WithTarget } from './with-target.tsx';

const UNBOXED: Crop = { corners: WHOLE_FRAME, rotation: 0, boxes: [] };

/** What can be boxed: a page of the question's capture, or a new photo. */
interface Page {
  id: string;
  originalKey: MediaKey;
  blankKey: MediaKey | null;
  size: Size;
  textHeightPx: number | null;
}

type Adding = Editable & Pick<ScreenParams['AddPicture'], 'role'>;

/** Cuts a piece or a worked answer on the phone, so it needs no connection and costs no scan. */
export function AddPictureScreen({ route }: ScreenProps<'AddPicture'>): ReactElement {
  const { target, role } = route.params;
  return (
    <SchemeContext value="dark">
      <WithTarget target={target}>{(editable) => <Steps {...editable} role={role} />}</WithTarget>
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
    // No record uses the whole photo, so it is swept.
    const originalKey = mediaKey(id, 'whole');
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

function Retakable({ photo, ...boxing }: Adding & { photo: Page; onCamera(): void }): ReactElement {
  useStepBack(boxing.onCamera);
  return <Boxing {...boxing} pages={[photo]} wholeWillDo />;
}

interface BoxingProps extends Adding {
  pages: Page[];
  firstPageId?: string;
  wholeWillDo?: boolean;
  onCamera(): void;
}

function Boxing({ question, edit, role, pages, firstPageId, wholeWillDo, onCamera }: BoxingProps): ReactElement {
  const t = usePieceStrings();
  const cropText = useCropStrings();
  const navigator = useNavigator();
  const { images } = usePorts();
  const { media } = useData();
  const [shownId, setShownId] = useState<string>();
  const [crops, setCrops] = useState<Record<MediaKey, Crop>>({});
  const shown = pages.find(({ id }) => id === (shownId ?? firstPageId)) ?? pages[0]!;
  const index = pages.indexOf(shown);
  const cuts = pages.flatMap((page) => {
    const { boxes, rotation } = crops[page.originalKey] ?? UNBOXED;
    return (wholeWillDo && boxes.length === 0 ? [{ box: WHOLE_BOX }] : boxes).map(({ box }) => ({
      page,
      box,
      rotation,
    }));
  });
  const tooMany = cuts.length + (role === 'answer' ? question.answerPictures : question.pieces).length > MAX.pieces;

  /** In the capture's folder, which keeps it while a draft is unsaved. */
  async function cutOut(from: MediaKey, cut: Cut): Promise<{ imageKey: MediaKey; size: Size }> {
    const { uri, size } = await images.cut(await media.uri(from), cut);
    const imageKey = mediaKey(question.captureId, `added-${newId()}`);
    await media.keep(uri, imageKey);
    return { imageKey, size };
  }

  async function add(): Promise<void> {
    const [answerPictures, pieces] = [[...question.answerPictures], [...question.pieces]];
    for (const { page, ...cut } of cuts) {
      const { imageKey, size } = await cutOut(page.originalKey, cut);
      const { textHeightPx } = page;
      if (role === 'answer') {
        answerPictures.push({ imageKey, size, textHeightPx });
      } else {
        const blankImageKey = page.blankKey && (await cutOut(page.blankKey, cut)).imageKey;
        const unread = { ...UNEXAMINED, captureId: null, thumbnailKey: null, place: null, text: '', strokes: [] };
        pieces.push({
          ...unread,
          id: newId(),
          role,
          originalImageKey: imageKey,
          blankImageKey,
          imageSize: size,
          textHeightPx,
        });
      }
    }
    await edit(role === 'answer' ? { answerPictures } : changePieces(question, pieces));
    navigator.pop();
  }

  return (
    <Screen
      title={t(`add.${role}`)}
      scroll={false}
      footer={
        <CropFooter
          index={index}
          count={pages.length}
          onChange={(at) => setShownId(pages[at]!.id)}
          action={{ label: t('add'), disabled: cuts.length === 0 || tooMany, onPress: add }}
        />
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
        hint={tooMany ? t('full', { count: MAX.pieces }) : t(wholeWillDo ? 'dragOrWhole' : 'dragToBox')}
        onChange={(crop) => setCrops((before) => ({ ...before, [shown.originalKey]: crop }))}
        moreTools={<Tool icon={Camera} label={t('photograph')} onPress={onCamera} />}
      />
    </Screen>
  );
}
