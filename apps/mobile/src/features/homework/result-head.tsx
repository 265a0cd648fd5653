import type { GradeItem, GradeResult } from '@notebook/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import type { CaptureView } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Banner, Column, Pager, Segmented } from '../../ui/index.ts';
import { FILTERS, type Filter, itemsIn, type NumberedItem } from './items.ts';
import { keyNews } from './keys.ts';
import { MarkedPage } from './marked-page.tsx';
import { ScoreCard } from './score-card.tsx';
import { useStrings } from './strings.ts';

interface ResultHeadProps {
  capture: CaptureView;
  result: GradeResult;
  items: readonly NumberedItem[];
  filter: Filter;
  onFilter(filter: Filter): void;
  onOpen(item: GradeItem): void;
}

export function ResultHead({ capture, result, items, filter, onFilter, onOpen }: ResultHeadProps): ReactElement {
  const t = useStrings();
  const navigator = useNavigator();
  const [index, setIndex] = useState(0);
  const page = capture.pages[index]!;
  const onPage = items.filter(({ pageId }) => pageId === page.id);
  const barren = capture.pages.flatMap(({ id }, at) => (items.some(({ pageId }) => pageId === id) ? [] : at + 1));
  const news = keyNews(result);
  const countIn = (each: Filter): number => itemsIn(each, items).length;
  const filters = FILTERS.filter((each) => each === filter || countIn(each) > 0);
  return (
    <Column>
      <ScoreCard result={result} />
      {barren.length > 0 && (
        <Banner icon={SearchX} message={t('nothingOnPages', { count: barren.length, pages: barren.join(', ') })} />
      )}
      {capture.tutorPending && <Banner icon={Sparkles} tone="accent" message={t('tutorPending')} />}
      {news && (
        <Banner
          icon={ListChecks}
          tone={news.kind === 'unreadable' ? 'notice' : 'accent'}
          message={t(`key.${news.kind}`, { count: news.count })}
          action={{ label: t('key'), onPress: () => navigator.navigate('AnswerKey', { captureId: capture.id }) }}
        />
      )}
      <Pager index={index} count={capture.pages.length} onChange={setIndex} />

      <MarkedPage page={page} number={index + 1} items={onPage} onOpen={onOpen} />
      {filters.length > 1 && (
        <Segmented
          label={t('show')}
          options={filters}
          labelOf={(each) => t(`filter.${each}`, { count: countIn(each) })}
          value={filter}
          onChange={onFilter}
        />
      )}
    </Column>
  );
}
